// PLACEHOLDER
export default {};
