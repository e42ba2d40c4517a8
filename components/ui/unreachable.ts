/** Props that take a view and all inside it away from screen readers, the keyboard and touch. */
export function unreachable(hidden: boolean): { "aria-hidden": boolean; inert: boolean } {
	return { "aria-hidden": hidden, inert: hidden };
}
