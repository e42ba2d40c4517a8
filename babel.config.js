module.exports = (api) => {
	const isTest = api.env("test");
	return {
		presets: ["babel-preset-expo"],
		overrides: [
			{
				// Jest has no `import()`. And Expo loads at start whatever two lazy chunks share, so
				// Mermaid stays one chunk, whose parts still run only when they are needed.
				test: (file = "") => isTest || /@mermaid-js|diagram.engine/.test(file),
				plugins: ["babel-plugin-dynamic-import-node"],
			},
		],
	};
};
