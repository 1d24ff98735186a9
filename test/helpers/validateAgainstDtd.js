import {execFileSync} from 'node:child_process';

// libxml2-wasm uses top-level await, which Jest cannot load, so it runs in its own process.
const VALIDATOR_SOURCE = `
  import {readFileSync} from 'node:fs';
  import {DtdValidator, XmlDocument, XmlDtd} from 'libxml2-wasm';

  const {xml, dtd} = JSON.parse(readFileSync(0, 'utf8'));
  try {
    const validator = new DtdValidator(XmlDtd.fromBuffer(Uint8Array.from(dtd)));
    validator.validate(XmlDocument.fromBuffer(Uint8Array.from(xml)));
    process.stdout.write('valid');
  } catch (error) {
    process.stdout.write(error.message);
  }
`;

/** Validates with libxml2. Returns 'valid', or libxml2's error message. */
export function validateAgainstDtd({xmlBytes, dtdBytes}) {
  return execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', VALIDATOR_SOURCE],
    {
      input: JSON.stringify({xml: [...xmlBytes], dtd: [...dtdBytes]}),
      encoding: 'utf8',
    },
  );
}
