// What a build takes from its .env file.
export default {};
