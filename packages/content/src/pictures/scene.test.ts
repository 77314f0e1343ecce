import { describe, expect, it } from 'vitest';
import { parseArtFile } from './artFiles';
import { renderScene } from './scene';

function renderContent(content: string): string {
  return renderScene(parseArtFile(`<svg viewBox="0 0 320 240">${content}</svg>`), 'term');
}

describe('renderScene', () => {
  it('fits the item in the box of its placeholder', () => {
    const markup = renderContent(
      '<rect data-item="label(text=1)" x="20" y="30" width="50" height="50"/>',
    );
    expect(markup).toContain('matrix(0.5 0 0 0.5 20 30)');
  });

  it('replaces each of two identical placeholders', () => {
    const placeholder = '<rect data-item="heart" width="50" height="50"/>';
    expect(renderContent(placeholder.repeat(2))).not.toContain('data-item');
  });

  it('rejects a placeholder without a size', () => {
    expect(() => renderContent('<rect data-item="heart"/>')).toThrow('non-zero width and height');
  });
});
