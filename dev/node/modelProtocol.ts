import { SAMPLE_RATE } from '../../functions/src/audio/silences';

/** The settings that point both models at one server. */
export const modelSettingsFor = (url: string): Record<string, string> => ({
  TRANSCRIBER_URL: `${url}/v1`,
  TRANSCRIBER_MODEL: 'listener',
  WRITER_URL: `${url}/v1`,
  WRITER_MODEL: 'scribe',
});

/** The length of the audio in a transcription request. The rest of the form adds a few milliseconds. */
export const secondsIn = async (request: Request): Promise<number> =>
  (await request.arrayBuffer()).byteLength / 2 / SAMPLE_RATE;

/** The material in a chat request. */
export const materialOf = ({ messages }: { messages: { content: string }[] }): string =>
  JSON.parse(messages.at(-1)!.content).text;

export const chatReply = (content: string | object, choice: object = {}, usage?: object): Response =>
  Response.json({
    choices: [
      {
        message: {
          role: 'assistant',
          content: typeof content === 'string' ? content : JSON.stringify(content),
        },
        finish_reason: 'stop',
        ...choice,
      },
    ],
    usage,
  });
