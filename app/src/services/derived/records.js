export default {
  schema: [
    `CREATE VIEW live AS SELECT * FROM records WHERE deletedAt IS NULL`,
    `CREATE INDEX recordsByParent ON records (parentId, entity, deletedAt, sortKey) WHERE parentId IS NOT NULL`,
    `CREATE INDEX recordsByStatus ON records (entity, status, sortKey) WHERE status IS NOT NULL AND deletedAt IS NULL`,
    `CREATE INDEX recordsDeleted ON records (deletedAt) WHERE deletedAt IS NOT NULL`,
    `CREATE INDEX recordsToReview ON records (review) WHERE review = 1 AND deletedAt IS NULL`,
  ],
};
