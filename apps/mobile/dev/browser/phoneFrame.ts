const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const WIDE_WINDOW_WIDTH = 500;

/** Confines the page, including its fixed-position modals, to a phone's size in a wide window. */
export function applyPhoneFrame(): void {
  const styleElement = document.createElement('style');
  styleElement.textContent = `
    * { scrollbar-width: none; }
    input { outline: none; }
    /* iOS and Android break a word that is wider than its parent; CSS lets it overflow. */
    div[dir='auto'] { overflow-wrap: anywhere; }
    /* iOS and Android align text by the layout direction; CSS uses the text's own direction. */
    [data-testid^='term-row-'] { text-align: start; }
    [data-testid^='term-row-'] div[dir] { text-align: -webkit-match-parent; }
    @media (min-width: ${WIDE_WINDOW_WIDTH + 1}px) {
      html { display: flex; background: #cbd5e1; }
      body {
        width: ${PHONE_WIDTH}px;
        max-height: ${PHONE_HEIGHT}px;
        margin: auto !important;
        transform: translateZ(0);
        clip-path: inset(0 round 28px);
      }
    }`;
  document.head.append(styleElement);
}
