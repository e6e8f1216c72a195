/** What WCAG asks of an icon against its ground. */
const LEAST_CONTRAST = 3;

/** WCAG's relative luminance of a colour written as #RRGGBB. */
function luminance(colour: string) {
  const channel = (at: number) => {
    const value = parseInt(colour.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * channel(1) + 0.7152 * channel(3) + 0.0722 * channel(5);
}

/** The editor's colours all carry white, but the API takes any. */
export const iconTone = (colour: string) =>
  1.05 / (luminance(colour) + 0.05) >= LEAST_CONTRAST ? 'onBrand' : 'onPale';
