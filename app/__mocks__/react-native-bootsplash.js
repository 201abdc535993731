export default { hide: async () => {} };
