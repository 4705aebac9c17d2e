import * as z from 'zod';

import { createShape } from '../schemas';

const STRINGS = [
  'word',
  '2030-01-01T00:00:00.000Z',
  'https://example.com/a',
  'mailto:a@example.com',
  'ftp://example.com/a',
  'a/b',
  'a'.repeat(65),
  '',
];
const OTHER_TYPES = [null, true, 1, NaN, Infinity, 'word', { a: 1, b: 2 }];

/** Returns typical and boundary values of a JSON Schema, valid or not. */
function listCandidates(schema) {
  const { minimum, maximum, maxLength, minItems = 0, maxItems } = schema;
  if (schema.anyOf) {
    return schema.anyOf.flatMap(listCandidates);
  }
  if (schema.enum ?? schema.const) {
    return schema.enum ?? [schema.const];
  }
  switch (schema.type) {
    case 'boolean':
      return [true, false];
    case 'integer':
    case 'number':
      return [1, 2, 0.5, minimum, maximum, minimum - 1, maximum + 1].filter(
        value => Math.abs(value) < Number.MAX_SAFE_INTEGER,
      );
    case 'string':
      return [
        ...STRINGS,
        ...(maxLength ? [maxLength, maxLength + 1] : []).map(length =>
          schema.pattern ? STRINGS[2].padEnd(length, 'a') : '旅'.repeat(length),
        ),
      ];
    case 'array': {
      const items = listValidCandidates(schema.items);
      return [2, minItems, minItems - 1, maxItems, maxItems + 1]
        .filter(length => length >= 0)
        .map(length =>
          Array.from({ length }, (_, index) => items[index % items.length]),
        );
    }
    case 'object':
      return [0, -1].map(index =>
        Object.fromEntries(
          Object.entries(schema.properties).map(([name, property]) => [
            name,
            listValidCandidates(property).at(index),
          ]),
        ),
      );
    default:
      return [null];
  }
}

function listValidCandidates(jsonSchema) {
  const schema = z.fromJSONSchema(jsonSchema);
  return listCandidates(jsonSchema).filter(
    value => schema.safeParse(value).success,
  );
}

/** Derives valid and invalid values for each field of `table` from its schema. */
export function listFieldValues(table) {
  return Object.entries(createShape(table)).map(([name, schema]) => {
    const values = [
      ...new Set([...listCandidates(z.toJSONSchema(schema)), ...OTHER_TYPES]),
    ];
    const isValid = value => schema.safeParse(value).success;
    return {
      ...table[name],
      name,
      isValid,
      validValues: values.filter(isValid),
      invalidValues: values.filter(value => !isValid(value)),
    };
  });
}
