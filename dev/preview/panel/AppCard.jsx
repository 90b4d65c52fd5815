import {RotateCcw} from 'lucide-react';
import {Card} from './controls';

/** The app's life cycle, and the camera's next photo. */
export function AppCard({phone}) {
  function queuePhotos({target}) {
    [...target.files].forEach(phone.queuePhoto);
  }

  return (
    <Card icon={RotateCcw} title="App">
      <div className="grid">
        <button onClick={() => phone.restartApp()}>Restart</button>
        <button onClick={() => phone.reinstallApp()}>Fresh install</button>
        <button onClick={() => phone.runBackgroundTask()}>
          Background fetch
        </button>
        <button onClick={() => phone.interruptRecording()}>
          Interrupt recording
        </button>
      </div>
      <label className="row">
        Next photo
        <input type="file" accept="image/*" multiple onChange={queuePhotos} />
      </label>
    </Card>
  );
}
