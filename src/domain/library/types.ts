/** In order of difficulty. */
export const TRICK_LEVELS = ['beginner', 'intermediate', 'advanced', 'expert'] as const;

export type TrickLevel = (typeof TRICK_LEVELS)[number];

/** What a trick or a lesson animates. */
export interface LibraryPattern {
  /** Normalized. */
  readonly notation: string;
  /** The ID of a hand style that fits `notation`. */
  readonly handStyle: string;
}

export interface Trick extends LibraryPattern {
  /** May be stored, so it never changes. */
  readonly id: string;
  readonly name: string;
  readonly aliases: readonly string[];
  /** Stated here so that listing the library parses nothing. */
  readonly objectCount: number;
  /** True when `notation` in the normal hand style is recognisably the same trick. */
  readonly matchesNormalStyle?: boolean;
  /** Model-labelled. */
  readonly level: TrickLevel;
  readonly tip: string;
}

export interface Lesson extends LibraryPattern {
  /** Stored with the "learned" mark, so it never changes. */
  readonly id: string;
  readonly title: string;
  readonly steps: readonly string[];
  /** When the lesson counts as learned. */
  readonly goal: string;
}

export interface LessonChapter {
  readonly id: string;
  readonly title: string;
  readonly summary: string;
  readonly lessons: readonly Lesson[];
}
