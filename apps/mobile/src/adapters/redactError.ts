const SENSITIVE_PATTERNS = [
  // Email addresses, also URL-encoded.
  /[^\s@"'<>(),;:/=]+(@|%40)[^\s@"'<>(),;:/]+\.\p{L}{2,}/gu,
  // Session tokens (JWT).
  /eyJ[\w-]+\.[\w-]+\.[\w-]*/g,
  // Sign-in tokens, which are 43 URL-safe characters.
  /[\w-]{43,}/g,
];

function redactText(text: string): string {
  return SENSITIVE_PATTERNS.reduce(
    (result, pattern) => result.replace(pattern, "[redacted]"),
    text,
  );
}

/** Returns a copy of `error` with only its name, message and stack, free of emails and tokens. */
export function redactError(error: unknown): Error {
  const source = error instanceof Error ? error : new Error(String(error));
  const redactedError = new Error(redactText(source.message));
  redactedError.name = source.name;
  redactedError.stack = redactText(source.stack ?? "");
  return redactedError;
}
