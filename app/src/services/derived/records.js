const FILE = `data ->> '$.file.id'`;

export default {
  schema: [
    `CREATE VIEW live AS SELECT * FROM records WHERE deletedAt IS NULL`,
    `CREATE INDEX recordsByParent ON records (parentId, entity, deletedAt, sortKey) WHERE parentId IS NOT NULL`,
    `CREATE INDEX recordsByStatus ON records (entity, status, sortKey) WHERE status IS NOT NULL AND deletedAt IS NULL`,
    `CREATE INDEX recordsDeleted ON records (deletedAt) WHERE deletedAt IS NOT NULL`,
    `CREATE INDEX recordsToReview ON records (review) WHERE review = 1 AND deletedAt IS NULL`,
    // No index here calls a function. SQLite would then copy each page that a statement writes, in case the function failed.
    `CREATE INDEX recordsWithFiles ON records (key) WHERE entity = 'attachment'`,
    // Deleted ones too, as they can be brought back.
    `CREATE VIEW attachments AS
       SELECT key, records.id, parentId, sortKey, deletedAt, data, ${FILE} AS file, coalesce(damaged, 0) AS isDamaged,
         coalesce(held = chunks AND NOT damaged, 0) AS isHere, ${FILE} IN cloudFiles AS isInCloud
       FROM records LEFT JOIN heldFiles ON heldFiles.id = ${FILE} WHERE entity = 'attachment'`,
  ],
};
