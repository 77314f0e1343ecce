import { useTranslation } from 'react-i18next';

const BYTES_PER_KILOBYTE = 1000;
const KILOBYTES_PER_MEGABYTE = 1000;
const NO_BREAK_SPACE = '\u00A0';

/** Returns a function that formats a byte count as whole kilobytes or as megabytes to one decimal. */
export function useFormatBytes(): (byteCount: number) => string {
  const { t } = useTranslation();
  return (byteCount) => {
    const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
    const text =
      kilobytes < KILOBYTES_PER_MEGABYTE
        ? t('sizes.kilobytes', { size: kilobytes })
        : t('sizes.megabytes', { size: Number((kilobytes / KILOBYTES_PER_MEGABYTE).toFixed(1)) });
    return text.replace(' ', NO_BREAK_SPACE);
  };
}
