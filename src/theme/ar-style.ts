/** The tint of a detected surface. Violet shows on both wood and white, unlike the amber accent. */
export const AR_SURFACE_STYLE = { color: '#7566FF', opacity: 0.45 };
