import { liveStatements } from '../../../../test/native/sqlite';
import { openSqlConnection } from './sqlConnection';

async function openWithTable() {
  const connection = await openSqlConnection();
  await connection.execute('create table plants (name text primary key, quantity integer)');
  return connection;
}
const INSERT = 'insert into plants values (?, ?)';

beforeEach(() => liveStatements.clear());

test('rows come as arrays of column values', async () => {
  const connection = await openWithTable();
  expect(await connection.query(INSERT, ['Maple', 20])).toEqual([]);
  await connection.query(INSERT, ['Yew', null]);

  expect(await connection.query('select name, quantity from plants', [])).toEqual([
    ['Maple', 20],
    ['Yew', null],
  ]);
});

test('a statement in regular use stays prepared while a bounded number of others come and go', async () => {
  const connection = await openWithTable();
  await connection.query(INSERT, ['First', 0]);
  const [insert] = liveStatements;

  for (let n = 0; n < 250; n++) {
    await connection.query(INSERT, [`Plant ${n}`, n]);
    await connection.query(`select ${n}`, []);
  }

  expect(liveStatements.has(insert)).toBe(true);
  expect(liveStatements.size).toBe(100);
});

test('a statement that fails reports its own error and works the next time', async () => {
  const connection = await openWithTable();
  await connection.query(INSERT, ['Maple', 20]);

  await expect(connection.query(INSERT, ['Maple', 5])).rejects.toThrow('UNIQUE');

  expect(liveStatements.size).toBe(0);
  await connection.query(INSERT, ['Yew', 5]);
  expect(await connection.query('select count(*) from plants', [])).toEqual([[2]]);
});
