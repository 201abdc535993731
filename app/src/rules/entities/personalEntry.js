export default { label: 'personal entry', fields: {} };
