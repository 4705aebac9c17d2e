import type * as z from 'zod';

/** zod is a parameter, so that it loads only with the code that validates. */
export type SchemaBuilder = Pick<
  typeof z,
  | 'array'
  | 'boolean'
  | 'enum'
  | 'int'
  | 'iso'
  | 'literal'
  | 'number'
  | 'object'
  | 'string'
>;

export type FieldDefinition = {
  /** `firestore.rules` must accept the same values. */
  createSchema: (builder: SchemaBuilder) => z.ZodType;
  /** The field is absent when it is `undefined` or equals `defaultValue`. */
  isOptional?: true;
  /** The value of a field that a new record or an imported file omits. */
  defaultValue?: unknown;
  /** Fields that are only valid together are merged and undone together. */
  mergeGroup?: string;
  /** A write of only such fields has low priority; see `WritePriority`. */
  priority?: 'low';
  /** A value that loses a merge is kept on conflict notes. */
  isTypedText?: true;
  /** A merge must not lose this string either, but it is set whole and never continued. */
  isPreserved?: true;
  /** Concurrent texts are joined in the field, up to this length. */
  maxJoinedLength?: number;
  /** Of two concurrent object values, the one with the later time in this property wins. */
  timeProperty?: string;
  /** The clipboard and outlines omit the field. */
  isCopied?: false;
};

export type FieldTable = Record<string, FieldDefinition>;

export type FieldName<Table extends FieldTable, Attributes> = {
  [Name in keyof Table]: Table[Name] extends Attributes ? Name : never;
}[keyof Table];

type FieldValue<Field extends FieldDefinition> = z.output<
  ReturnType<Field['createSchema']>
>;

type OptionalName<Table extends FieldTable> = FieldName<
  Table,
  { isOptional: true }
>;

export type FieldValues<Table extends FieldTable> = {
  [Name in Exclude<keyof Table, OptionalName<Table>>]: FieldValue<Table[Name]>;
} & { [Name in OptionalName<Table>]?: FieldValue<Table[Name]> };

export type CopiedValues<Table extends FieldTable> = Omit<
  FieldValues<Table>,
  FieldName<Table, { isCopied: false }>
>;
