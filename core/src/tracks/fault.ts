type TrackFaultCode =
  | 'gpx_empty'
  | 'gpx_web_page'
  | 'gpx_other_format'
  | 'gpx_damaged'
  | 'gpx_bad_point'
  | 'gpx_no_line'
  | 'track_in_pieces'
  | 'track_strays'
  | 'track_too_far';

/** Why a file cannot be a route's track. The code is also the API's, and the app translates it. */
export class TrackFault extends Error {
  constructor(
    readonly code: TrackFaultCode,
    message: string,
  ) {
    super(message);
  }
}
