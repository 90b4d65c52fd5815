/**
 * The contract of the `device` object that an entry point passes to `App`.
 * `services/device/` implements it with native libraries.
 *
 * Cancellation by the user resolves to `null`. A failure rejects with a
 * `DeviceError`. Every `on...` function returns a function that unsubscribes.
 *
 * @typedef {object} Device
 * @property {DeviceConfig} config
 * @property {KeyValueStorage} storage
 * @property {TokenStorage} tokenStorage
 * @property {LocaleService} locale
 * @property {NetworkService} network
 * @property {PermissionService} permissions
 * @property {LocationService} location
 * @property {PhotoService} photos
 * @property {FileService} files
 * @property {Recorder} recorder
 * @property {Player} player
 * @property {NotificationService} notifications
 * @property {SmsComposer} sms
 * @property {LinkService} links
 * @property {HapticService} haptics
 * @property {PushGateway} push
 * @property {BackgroundService} background
 * @property {MapService} map
 */

/** @typedef {() => void} Unsubscribe */
/** @typedef {{lat: number, lon: number}} Point */

/**
 * @typedef {object} DeviceConfig
 * @property {string} apiUrl Base URL of the server, without a trailing slash.
 * @property {string} version The app version shown to users, such as `1.0.0`.
 */

/**
 * Compatible with redux-persist's `storage` option.
 *
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * Holds the session token, readable in the background after the first unlock.
 *
 * @typedef {object} TokenStorage
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} removeToken
 */

/**
 * @typedef {object} LocaleService
 * @property {() => string[]} getLanguageCodes ISO 639 codes, preferred first.
 */

/**
 * All traffic goes through `httpAdapter` and `createWebSocket`.
 *
 * @typedef {object} NetworkService
 * @property {() => Promise<boolean>} isOnline
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} onChange
 * @property {import('axios').AxiosRequestConfig['adapter']} httpAdapter
 * @property {(url: string, protocols?: string[]) => WebSocket} createWebSocket
 */

/**
 * `undetermined`: a request can show the system prompt. `denied`: the user
 * refused, and a request may prompt again. `blocked`: only the system settings
 * can grant it. The gallery is the system picker, which needs no permission.
 *
 * @typedef {'location' | 'camera' | 'microphone' | 'notifications'} PermissionName
 * @typedef {'granted' | 'undetermined' | 'denied' | 'blocked'} PermissionStatus
 *
 * @typedef {object} PermissionService
 * @property {(name: PermissionName) => Promise<PermissionStatus>} getStatus
 * @property {(name: PermissionName) => Promise<PermissionStatus>} request
 *   Prompts if the system allows it. Never resolves to `undetermined`.
 * @property {(name: PermissionName) => Promise<void>} openSettings
 */

/**
 * @typedef {object} LocationFix
 * @property {number} lat
 * @property {number} lon
 * @property {number} accuracyM
 * @property {boolean} isMocked The fix came from a mock location provider.
 * @property {number} timestampMs Device clock, in milliseconds since the epoch.
 *
 * @typedef {object} LocationService
 * @property {(options?: {timeoutMs?: number, maxAgeMs?: number}) => Promise<LocationFix>} getFix
 *   Never prompts for the permission. Defaults: `timeoutMs` 15000, `maxAgeMs`
 *   10000. Rejects with `permission_denied`, `timeout`, or `unavailable` when
 *   location is switched off.
 */

/**
 * A file in the cache directory, which the system may delete at any time.
 *
 * @typedef {{uri: string, mimeType: string}} TemporaryFile
 * @typedef {TemporaryFile & {width: number, height: number}} Photo
 *
 * @typedef {object} PhotoService
 * @property {(subject?: {category?: string, stage?: 'before' | 'after'}) => Promise<Photo | null>} takePhoto
 *   Request the `camera` permission and persist the draft first: Android may
 *   kill the process while the camera is open. `subject` is an optional
 *   description of the scene, which an implementation may ignore. Rejects with
 *   `permission_denied` or `unavailable`.
 * @property {(options: {maxCount: number}) => Promise<Photo[]>} pickPhotos
 *   Resolves to an empty array when cancelled.
 * @property {(photo: Photo) => Promise<Photo>} compressPhoto Returns an upright
 *   JPEG with a long edge of at most 1600 px and a size of at most 2 MB, and
 *   deletes the temporary original.
 */

/**
 * A file in durable storage. `path` is relative, because iOS moves the app
 * container on an update: persist the `StoredFile`, never its URI.
 *
 * @typedef {{path: string, mimeType: string}} StoredFile
 *
 * @typedef {object} FileService
 * @property {(file: TemporaryFile) => Promise<StoredFile>} storeFile
 *   Moves the file into durable storage.
 * @property {(file: StoredFile) => string} getUri For `Image` and `Player`.
 * @property {(file: StoredFile) => Promise<unknown>} createUploadPart The value
 *   for `formData.append('file', part)`. Rejects with `file_missing`.
 * @property {(file: StoredFile) => Promise<void>} deleteFile Ignores a missing file.
 * @property {() => Promise<void>} deleteAllFiles
 */

/**
 * @typedef {TemporaryFile & {durationMs: number}} Recording Mono AAC in MP4.
 *
 * @typedef {object} RecordingOptions
 * @property {number} maxDurationMs
 * @property {(progress: {durationMs: number, level: number}) => void} onProgress
 *   Called about 10 times a second. `level` is from 0 to 1.
 * @property {(recording: Recording | null) => void} onAutoStop Called when the
 *   recorder stops itself: at `maxDurationMs`, or on an interruption.
 *
 * @typedef {object} Recorder
 * @property {(options: RecordingOptions) => Promise<void>} startRecording
 *   Request the `microphone` permission first.
 * @property {() => Promise<Recording | null>} stopRecording Resolves to `null`
 *   if no recording is active or no audio was captured.
 * @property {() => Promise<void>} cancelRecording Stops and discards the audio.
 */

/**
 * Plays one file at a time.
 *
 * @typedef {object} PlaybackOptions
 * @property {(progress: {positionMs: number, durationMs: number}) => void} onProgress
 * @property {() => void} onEnd Called once when playback finishes, is stopped,
 *   or is replaced by another playback.
 *
 * @typedef {object} Player
 * @property {(uri: string, options: PlaybackOptions) => Promise<void>} startPlayback
 *   `uri` is a file URI or an HTTP URL.
 * @property {(url: string) => Promise<void>} prefetch Downloads the voice note
 *   at a signed media `url`, so that it plays offline under any later signature.
 * @property {() => Promise<void>} stopPlayback
 */

/**
 * @typedef {object} LocalNotification
 * @property {string} id A notification replaces an earlier one with this id.
 * @property {{id: string, name: string}} channel The Android channel. `name` is
 *   translated text that the system settings show.
 * @property {string} title
 * @property {string} body
 * @property {string} url The `saaf://` link that a tap opens.
 *
 * @typedef {LocalNotification & {fireAtMs: number}} ScheduledNotification
 *
 * @typedef {object} NotificationService
 * @property {(notification: LocalNotification) => Promise<void>} show
 * @property {(notifications: ScheduledNotification[]) => Promise<void>} replaceSchedule
 *   Cancels the scheduled notifications, then schedules those in the future. A
 *   due one that the system has yet to show stays if `notifications` has its id.
 * @property {() => Promise<void>} cancelAll Removes shown and scheduled ones.
 */

/**
 * @typedef {object} SmsComposer
 * @property {(message: {to: string, body: string}) => Promise<void>} openComposer
 *   Resolves when the composer has been launched, which does not imply that the
 *   message was sent. Rejects with `unavailable` if the device cannot send SMS.
 */

/**
 * `getInitialUrl` and `onUrl` deliver deep links and notification taps alike,
 * and fit React Navigation's `linking.getInitialURL` and `linking.subscribe`.
 * The other functions reject with `unavailable` if no app handles the link.
 *
 * @typedef {object} LinkService
 * @property {(phoneNumber: string) => Promise<void>} openDialer
 * @property {(destination: Point) => Promise<void>} openDirections
 * @property {(url: string) => Promise<void>} openUrl
 * @property {() => Promise<string | null>} getInitialUrl
 * @property {(listener: (url: string) => void) => Unsubscribe} onUrl
 */

/**
 * @typedef {object} HapticService
 * @property {(kind: 'tick' | 'success' | 'warning') => void} vibrate
 */

/**
 * Delivers each of the signed-in user's server notifications once, oldest
 * first. It displays nothing: a listener translates the message and passes it
 * to `NotificationService.show`. Subscribe before calling `register`.
 *
 * @typedef {import('@saaf/api-client').Schemas['Notification']} PushMessage
 *
 * @typedef {object} PushGateway
 * @property {(session: {userId: string, token: string}) => Promise<void>} register
 *   Call it after sign-in, and at each launch with a session. Never rejects.
 * @property {() => Promise<void>} unregister Call it on sign-out.
 * @property {(listener: (message: PushMessage) => void | Promise<void>) => Unsubscribe} onMessage
 * @property {() => Promise<void>} fetchMessages Delivers the pending messages
 *   now, and resolves after the listeners have. Never rejects.
 */

/**
 * @typedef {object} BackgroundService
 * @property {(task: () => Promise<void>) => void} registerTask Runs `task`
 *   whenever the system wakes the app, at most every 15 minutes. The entry
 *   point calls it once, before any component is mounted.
 */

/**
 * @typedef {Point & {latDelta: number, lonDelta: number}} MapRegion
 *   The center and the visible span, in degrees.
 *
 * @typedef {object} MapMarker
 * @property {string} id The native map rasterizes `view` once per `id` and
 *   `version`.
 * @property {string | number} [version] Change it when `view` looks different.
 * @property {number} lat
 * @property {number} lon
 * @property {import('react').ReactElement} view Static, not pressable itself.
 * @property {string} accessibilityLabel
 * @property {'center' | 'bottom'} [anchor] Default `bottom`.
 * @property {() => void} [onPress]
 * @property {(point: Point) => void} [onDragEnd] Makes the marker draggable,
 *   after a long press on a phone. The marker then returns to `lat` and `lon`,
 *   so the caller may limit the move. Offer the map's `onPress` as well.
 */

/**
 * @typedef {object} MapViewProps
 * @property {MapRegion} initialRegion
 * @property {string} accessibilityLabel
 * @property {import('react').Ref<{animateToRegion: (region: MapRegion) => void}>} [ref]
 * @property {import('react-native').ViewProps['style']} [style] Sets the size.
 * @property {boolean} [isInteractive] Default `true`. `false` ignores gestures.
 * @property {boolean} [isHighContrast]
 * @property {MapMarker[]} [markers]
 * @property {Point & {radiusM: number, strokeColor: string, fillColor: string}} [circle]
 * @property {{points: Point[], color: string}} [line] Dashed, except on iOS.
 * @property {Point} [userPosition] Drawn as a dot. Starts no location watch.
 * @property {(point: Point) => void} [onPress]
 * @property {(region: MapRegion) => void} [onRegionChange] Called after the
 *   first layout and after each movement ends.
 *
 * @typedef {object} MapService
 * @property {boolean} isAvailable `false` without a Maps key. `MapView` must
 *   not be rendered then.
 * @property {import('react').ComponentType<MapViewProps>} MapView
 */

/**
 * @typedef {'permission_denied' | 'timeout' | 'unavailable' | 'file_missing' | 'failed'} DeviceErrorCode
 */

/** The failure of a device service. */
export class DeviceError extends Error {
  /**
   * @param {DeviceErrorCode} code
   * @param {string} message Technical description, never shown to users.
   * @param {{cause?: unknown}} [options]
   */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'DeviceError';
    this.code = code;
  }
}
