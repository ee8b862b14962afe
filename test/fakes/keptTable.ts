import { appendFileSync, mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';

type Line<Row> = { table: string; key: string; row?: Row };

/** Rows by key. Given a file, each change is appended to it as a line, so that even a killed fake forgets nothing. */
export class KeptTable<Row> {
  private readonly rows = new Map<string, Row>();
  private readonly table: string;
  private readonly file: string | undefined;

  constructor(table: string, file?: string) {
    this.table = table;
    this.file = file;
    if (!file) return;
    mkdirSync(dirname(file), { recursive: true });
    const written = readFileSync(file, { encoding: 'utf8', flag: 'a+' }).split('\n').filter(Boolean);
    for (const line of written.map((text) => JSON.parse(text) as Line<Row>)) {
      if (line.table === table) this.apply(line);
    }
  }

  get(key: string): Row | undefined {
    return this.rows.get(key);
  }

  all(): Row[] {
    return [...this.rows.values()];
  }

  save(key: string, row: Row): Row {
    this.write({ table: this.table, key, row });
    return row;
  }

  remove(key: string): void {
    this.write({ table: this.table, key });
  }

  private write(line: Line<Row>): void {
    if (this.file) appendFileSync(this.file, `${JSON.stringify(line)}\n`);
    this.apply(line);
  }

  private apply({ key, row }: Line<Row>): void {
    if (row === undefined) this.rows.delete(key);
    else this.rows.set(key, row);
  }
}
