import { writeFileSync } from 'node:fs';

import { collectLicences, OUTPUT_PATH } from './collectLicences';

writeFileSync(OUTPUT_PATH, `${JSON.stringify(collectLicences(), null, 2)}\n`);
