/**
 * Recognises header cells. A column definition has:
 *   label       its name in messages
 *   fieldNames  the fields that its cells fill: two for a size, otherwise one
 *   isFallback  true if the column applies only when no other fills its field
 */
import {JOB_FORM} from '~config/jobForm';
import {isUnitName} from './lengthCells';
import {METADATA_FIELDS} from './metadata';

export const TABLE_FIELDS = {
  ...JOB_FORM.fields,
  ...METADATA_FIELDS,
  unit: {label: 'Unit'},
};

export const SIZES = [
  {label: 'Frame', width: 'frameW', height: 'frameH', names: ['frame']},
  {label: 'Artwork', width: 'artW', height: 'artH', names: ['artwork', 'art']},
];

const ALIASES = {
  room: ['room name'],
  mountStyle: ['style', 'mount type'],
  border: ['border', 'borders', 'border width', 'side border', 'side borders'],
  quantity: ['qty'],
  note: ['notes', 'shop notes'],
  project: ['project name'],
  matColor: ['mount colour', 'top mat colour', 'outer mat colour'],
  innerMatColor: ['inner colour'],
  framePrice: ['price each', 'unit price'],
  unit: ['units'],
};

// Names that a table may also use for a column of its own.
const FALLBACK_ALIASES = {
  room: ['location'],
  mountStyle: ['mount', 'mounting'],
  border: ['mat width', 'margin'],
  borderTop: ['top'],
  borderBottom: ['bottom'],
  quantity: ['count', 'pieces', 'pcs', 'copies'],
  note: ['comment', 'comments', 'remark', 'remarks'],
  project: ['customer', 'client'],
  matColor: ['colour'],
  innerMatColor: ['inner mat'],
  framePrice: ['price'],
  needsGlazing: ['glazing'],
  needsBacking: ['backing'],
  needsKit: ['hanging kit', 'kit'],
  isDone: ['finished', 'completed'],
};

const MAX_HEADER_CELL_LENGTH = 80;
const INCH_MARK = /["“”″]/g;
const WORD_SEPARATOR = /[\s\u200b()[\]_.,:*?/$€£¥–-]+/;
const IGNORED_WORD = /^(optional|required|usd|eur|gbp|chf|cad|aud)$/;

const splitWords = text =>
  text
    .replace(INCH_MARK, ' in ')
    .toLowerCase()
    .replace('×', 'x')
    .replace('colour', 'color')
    .split(WORD_SEPARATOR)
    .filter(word => !IGNORED_WORD.test(word));

const indexDefinitions = () => {
  const definitions = new Map();
  const addNames = (names, definition) =>
    names.forEach(name =>
      definitions.set(splitWords(name).join(''), definition),
    );
  const addField = (fieldName, names, isFallback = false) => {
    const {label} = TABLE_FIELDS[fieldName];
    addNames(names, {label, fieldNames: [fieldName], isFallback});
  };

  for (const [name, {label}] of Object.entries(TABLE_FIELDS)) {
    // A bare "ID" is the table's own numbering, not a job's id.
    const ownNames = name === 'id' ? [label] : [label, name];
    addField(name, [...ownNames, ...(ALIASES[name] ?? [])]);
    addField(name, FALLBACK_ALIASES[name] ?? [], true);
  }
  for (const {label, width, height, names} of SIZES) {
    const listNames = suffixes =>
      names.flatMap(name => suffixes.map(suffix => `${name} ${suffix}`));
    addField(width, listNames(['width', 'w']));
    addField(height, listNames(['height', 'h']));
    addNames(listNames(['', 'size', 'dimensions', 'w x h', 'size w x h']), {
      label,
      fieldNames: [width, height],
    });
    addNames(listNames(['h x w', 'size h x w']), {
      label,
      fieldNames: [height, width],
    });
  }
  return definitions;
};

const DEFINITIONS = indexDefinitions();

/**
 * Returns the definition that `headerText` names, with `unitName` set to the
 * unit in "Frame (cm)" or to ''. Returns null for any other text.
 */
export const matchColumn = headerText => {
  if (headerText === '' || headerText.length > MAX_HEADER_CELL_LENGTH) {
    return null;
  }
  const words = splitWords(headerText);
  const unitNames = words.filter(isUnitName);
  const key = words.filter(word => !unitNames.includes(word)).join('');
  const definition = DEFINITIONS.get(key);
  // The last unit name applies, because "Frame in cm" has two.
  return definition ? {...definition, unitName: unitNames.pop() ?? ''} : null;
};
