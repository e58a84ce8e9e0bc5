export type Language = 'en' | 'zh-TW';

type EnglishOnlyKey = `${string}_${'one' | 'two' | 'few'}`;

/** The keys of an English namespace, less the plural forms that Chinese lacks. */
export type Translations<English> = {
  [Key in keyof English as Key extends EnglishOnlyKey ? never : Key]: English[Key] extends string
    ? string
    : Translations<English[Key]>;
};
