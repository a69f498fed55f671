import { UserFacingError } from '../../utils/UserFacingError.js';

const CAUSES = {
  too_large: 'The file is over 10 MB.',
  not_gpx: 'It is not a GPX file.',
  truncated: 'The file is cut short. Export or download it again.',
  only_waypoints: 'It holds only waypoints. Export it again as a track or a route.',
  no_points: 'It holds no usable track or route points.',
  too_fragmented: 'It is split into too many separate parts.',
};

export class InvalidGpxError extends UserFacingError {
  constructor(reason) {
    super('invalid_gpx', CAUSES[reason]);
    this.reason = reason;
  }
}
