interface MarkedExample {
  before: string;
  span: string;
  after: string;
}

const MARKED_EXAMPLE_PATTERN = /^([^[\]]*)\[([^[\]]+)\]([^[\]]*)$/;

/** Splits text around its bracketed span. Returns undefined unless there is exactly one. */
export function parseMarkedExample(text: string): MarkedExample | undefined {
  const [, before = '', span = '', after = ''] = MARKED_EXAMPLE_PATTERN.exec(text) ?? [];
  return span.trim() ? { before, span, after } : undefined;
}
