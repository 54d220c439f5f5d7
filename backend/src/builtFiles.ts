import { fileURLToPath } from 'node:url';

// This file and the bundled server both lie two folders below the package's root.
const built = (name: string) => fileURLToPath(new URL(`../../dist/${name}`, import.meta.url));

export const BUILT_WEB_APP = built('web');
export const STARTER_BANK = { rows: built('bank/rows.jsonl.gz'), version: built('bank/version') };
