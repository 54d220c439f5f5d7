/** Stands in a body for text that JSON.stringify cannot write. */
const MARK = '<spoiled>';
const DEEP = [
  '['.repeat(20_000) + ']'.repeat(20_000),
  `${'{"a":'.repeat(8000)}1${'}'.repeat(8000)}`,
];
const BAD_TEXT = ['a\0b', '\ud800', 'x\udfffy', 'ə'.repeat(5000)].map((text) =>
  JSON.stringify(text),
);
const BAD_NUMBERS = ['1e999', '-1e308', '9007199254740993', '9'.repeat(400), '1.5', '-1'];
const BY_TYPE = {
  string: BAD_TEXT,
  number: BAD_NUMBERS,
  boolean: ['true'],
  array: ['[[]]', DEEP[0]],
  object: [DEEP[1]],
};

const BAD_BODIES = [
  '{',
  '\0',
  '{"__proto__":{"a":1}}',
  Buffer.from([0xff, 0xfe]),
  `"${'x'.repeat(70_000)}"`,
];
const BAD_URL_PARTS = [
  '%00',
  '%ED%A0%80',
  '%zz',
  '1e999',
  "'%20or%20''='",
  'x'.repeat(3000),
  '..%2f..%2fpackage.json',
];

/** One of the shapes that a schema allows, other than null. */
const shapeOf = (schema, pick) =>
  schema.anyOf ? shapeOf(pick(schema.anyOf.filter(({ type }) => type !== 'null')), pick) : schema;

/** A value that the server would accept. `known` has real ones by field name. */
function soundValue(schema, name, known, pick) {
  const shape = shapeOf(schema, pick);
  if (shape.type === 'array') return [soundValue(shape.items, name, known, pick)];
  if (shape.type === 'object') {
    return Object.fromEntries(
      Object.entries(shape.properties).map(([key, each]) => [
        key,
        soundValue(each, key, known, pick),
      ]),
    );
  }
  if (shape.enum) return pick(shape.enum);
  if (name in known) return known[name];
  if (shape.format === 'uuid') return known.childId;
  return { integer: 1, boolean: true, string: 'some text' }[shape.type];
}

/** Each way to put, at one place in a sound value, JSON that no schema there allows. */
function* spoilings(value, path = []) {
  const type = Array.isArray(value) ? 'array' : typeof value;
  for (const [kind, texts] of Object.entries(BY_TYPE)) {
    if (kind === type && (type === 'boolean' || type === 'object')) continue;
    for (const text of texts) yield { path, text };
  }
  if (typeof value !== 'object') return;
  for (const [key, inner] of Object.entries(value)) yield* spoilings(inner, [...path, key]);
}

function withMark(value, [key, ...rest]) {
  if (key === undefined) return MARK;
  return Object.assign(structuredClone(value), { [key]: withMark(value[key], rest) });
}

/** Requests to one OpenAPI operation, each sound but for one part. */
export function* malformedRequests(path, operation, known, pick) {
  const parameters = operation.parameters ?? [];
  const urlWith = (spoiled, text) => {
    const valueOf = ({ name, schema }) =>
      name === spoiled ? text : encodeURIComponent(soundValue(schema, name, known, pick));
    const search = parameters.filter((each) => each.in === 'query');
    return [
      path.replace(/{(\w+)}/g, (_, key) => valueOf(parameters.find(({ name }) => name === key))),
      search.map((each) => `${each.name}=${valueOf(each)}`).join('&'),
    ].join('?');
  };
  const schema = operation.requestBody?.content['application/json'].schema;
  const sound = schema && soundValue(schema, '', known, pick);
  const body = JSON.stringify(sound);

  for (const { name } of parameters) {
    // Free text is searched for as it stands, however odd it looks.
    const statuses = name === 'q' ? [200, 400] : [400, 404];
    for (const text of BAD_URL_PARTS) yield { url: urlWith(name, text), body, statuses };
  }
  if (!schema) return;
  const url = urlWith();
  yield { url, body, type: 'text/xml', statuses: [415] };
  for (const bad of BAD_BODIES) yield { url, body: bad, statuses: [400, 413] };
  for (const spoiling of spoilings(sound)) {
    const marked = JSON.stringify(withMark(sound, spoiling.path));
    yield { url, body: marked.replace(`"${MARK}"`, () => spoiling.text), statuses: [400] };
  }
}

export const MALFORMED_PATHS = BAD_URL_PARTS.flatMap((text) => [`/${text}`, `/assets/${text}`]);
