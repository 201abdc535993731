export default { schema: [] };
