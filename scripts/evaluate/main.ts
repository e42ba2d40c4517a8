type Evaluator = { evaluate(path: string): Promise<Record<string, unknown>> };

const KINDS = ["paste", "search", "recall", "diagrams", "articles"];

async function main([kind, path]: string[]): Promise<void> {
	if (!kind || !path || !KINDS.includes(kind)) {
		throw new Error(
			"Usage: npm run evaluate -- paste|search|diagrams CASES.json, recall SET.json.gz, or articles DIR",
		);
	}
	const { evaluate }: Evaluator = await import(`./${kind}.ts`);
	console.log(JSON.stringify(await evaluate(path)));
}

main(process.argv.slice(2)).catch((error: Error) => {
	console.error(error.message);
	process.exitCode = 2;
});
