/** Remembers what `compute` gave for an object for as long as that object lives. */
export function onceEach<Key extends object, Rest extends unknown[], Value>(
	compute: (key: Key, ...rest: Rest) => Value,
): (key: Key, ...rest: Rest) => Value {
	const known = new WeakMap<Key, { value: Value }>();
	return (key, ...rest) => {
		const entry = known.get(key) ?? { value: compute(key, ...rest) };
		known.set(key, entry);
		return entry.value;
	};
}
