import {readFile} from 'node:fs/promises';

/** Adds a report with a photo and a voice note to `city`. */
export async function addVoiceReport(city) {
  const audio = await readFile('dev/preview/phone/voice_note.m4a');
  const body = new FormData();
  body.append('file', new Blob([audio]), 'note.m4a');
  const voiceNote = await city.citizen.api.uploadMedia({body});
  return city.addReport({voiceUrl: voiceNote.url});
}
