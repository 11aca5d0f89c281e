// Times are ISO 8601 text and JSON is text, so both engines hold the same rows.

export const key = column => column.notNull().primaryKey();
export const required = column => column.notNull();
export const ownedBy = parent => column =>
	column.notNull().references(parent).onDelete('cascade');

/** `columns` is `{name: [type, modifier]}`; `indexes` lists column lists. */
export async function createTable(db, name, columns, indexes = []) {
	await Object.entries(columns)
		.reduce(
			(table, [column, definition]) => table.addColumn(column, ...definition),
			db.schema.createTable(name),
		)
		.execute();
	for (const indexed of indexes) {
		await db.schema
			.createIndex([name, ...indexed].join('_'))
			.on(name)
			.columns(indexed)
			.execute();
	}
}
