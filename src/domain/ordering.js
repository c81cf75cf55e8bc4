/** Sets each record's `order` to its index. An unchanged record keeps its identity. */
export function assignOrder(records) {
  return records.map((record, order) => (record.order === order ? record : { ...record, order }));
}

export function sortByOrder(records) {
  return assignOrder([...records].sort((first, second) => first.order - second.order));
}

export function moveRecord(records, { fromIndex, toIndex }) {
  const movedRecords = records.filter((_, index) => index !== fromIndex);
  movedRecords.splice(toIndex, 0, records[fromIndex]);
  return assignOrder(movedRecords);
}
