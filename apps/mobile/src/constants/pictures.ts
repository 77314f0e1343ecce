import bronchoscopy from '../../assets/pictures/bronchoscopy.webp';
import dischargeSummary from '../../assets/pictures/discharge-summary.webp';
import handover from '../../assets/pictures/handover.webp';
import hypertension from '../../assets/pictures/hypertension.webp';
import informedConsent from '../../assets/pictures/informed-consent.webp';
import nephrectomy from '../../assets/pictures/nephrectomy.webp';
import prognosis from '../../assets/pictures/prognosis.webp';
import suture from '../../assets/pictures/suture.webp';
import tachycardia from '../../assets/pictures/tachycardia.webp';
import triage from '../../assets/pictures/triage.webp';
import twiceDaily from '../../assets/pictures/twice-daily.webp';

/** Pictures that ship with the app, for screens that show before any download. */
export const BUNDLED_PICTURES = {
  bronchoscopy,
  dischargeSummary,
  handover,
  hypertension,
  informedConsent,
  nephrectomy,
  prognosis,
  suture,
  tachycardia,
  triage,
  twiceDaily,
};

export type BundledPictureName = keyof typeof BUNDLED_PICTURES;
