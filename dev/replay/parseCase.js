import * as v from 'valibot';
import {DEVICE_PROFILES} from '../../engine/input/devices/profiles.js';
import {SETTING_SCHEMAS} from '../../services/settings/schema.js';
import {FIELD_TYPES} from '../fakes/ime/fieldTypes.js';

const settingsSchema = v.partial(
  v.strictObject({
    ...SETTING_SCHEMAS,
    deviceId: v.nullable(v.picklist(DEVICE_PROFILES.map(({id}) => id))),
  }),
);

// Other properties, such as a report's id or its expected result, are ignored.
const caseSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    keys: v.optional(v.string(), ''),
    settings: v.optional(settingsSchema, {}),
    fieldType: v.optional(v.picklist(Object.keys(FIELD_TYPES)), 'text'),
    importFilePath: v.optional(v.string()),
  }),
);

/** Parses one input line. Throws an error that names the first invalid property. */
export function parseCase(line) {
  const {success, output, issues} = v.safeParse(caseSchema, line);
  if (!success) {
    const [issue] = issues;
    throw new TypeError(`${v.getDotPath(issue) ?? 'case'}: ${issue.message}`);
  }
  return output;
}
