export interface Success<Value> {
  ok: true;
  value: Value;
}

export interface Failure<Code extends string = string> {
  ok: false;
  error: Code;
}

export type Result<Value, Code extends string> = Success<Value> | Failure<Code>;

export function succeed<Value>(value: Value): Success<Value> {
  return { ok: true, value };
}

export function fail<const Code extends string>(error: Code): Failure<Code> {
  return { ok: false, error };
}
