module.exports = { process: () => ({ code: "" }) };
