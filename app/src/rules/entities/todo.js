export default { label: 'to-do', fields: {} };
