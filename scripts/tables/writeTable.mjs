import { writeFileSync } from 'node:fs';

export function writeTable(name, table) {
  const json = `${JSON.stringify(table, null, 1).replace(/^ +/gm, '')}\n`;
  writeFileSync(new URL(`../../Content/tables/${name}.json`, import.meta.url), json);
  console.log(`${name}.json: ${Math.round(Buffer.byteLength(json) / 1024)} KB`);
}
