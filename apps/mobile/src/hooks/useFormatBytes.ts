import { useTranslation } from 'react-i18next';

const BYTES_PER_KILOBYTE = 1000;
const KILOBYTES_PER_MEGABYTE = 1000;

/** Returns a function that formats a byte count as whole kilobytes or as megabytes to one decimal. */
export function useFormatBytes(): (byteCount: number) => string {
  const { t } = useTranslation();
  return (byteCount) => {
    const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
    if (kilobytes < KILOBYTES_PER_MEGABYTE) return t('sizes.kilobytes', { size: kilobytes });
    return t('sizes.megabytes', { size: Number((kilobytes / KILOBYTES_PER_MEGABYTE).toFixed(1)) });
  };
}
