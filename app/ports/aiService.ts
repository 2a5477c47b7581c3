export type AiService = object; // SCAFFOLD
