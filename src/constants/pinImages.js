const PIN_IMAGES = {
  discount_store: {
    allowed: require('../../assets/pins/discount_store_allowed.png'),
    allowed_old: require('../../assets/pins/discount_store_allowed_old.png'),
    not_allowed: require('../../assets/pins/discount_store_not_allowed.png'),
    not_allowed_old: require('../../assets/pins/discount_store_not_allowed_old.png'),
    unknown: require('../../assets/pins/discount_store_unknown.png'),
  },
  warehouse_club: {
    allowed: require('../../assets/pins/warehouse_club_allowed.png'),
    allowed_old: require('../../assets/pins/warehouse_club_allowed_old.png'),
    not_allowed: require('../../assets/pins/warehouse_club_not_allowed.png'),
    not_allowed_old: require('../../assets/pins/warehouse_club_not_allowed_old.png'),
    unknown: require('../../assets/pins/warehouse_club_unknown.png'),
  },
  outfitter: {
    allowed: require('../../assets/pins/outfitter_allowed.png'),
    allowed_old: require('../../assets/pins/outfitter_allowed_old.png'),
    not_allowed: require('../../assets/pins/outfitter_not_allowed.png'),
    not_allowed_old: require('../../assets/pins/outfitter_not_allowed_old.png'),
    unknown: require('../../assets/pins/outfitter_unknown.png'),
  },
  casino: {
    allowed: require('../../assets/pins/casino_allowed.png'),
    allowed_old: require('../../assets/pins/casino_allowed_old.png'),
    not_allowed: require('../../assets/pins/casino_not_allowed.png'),
    not_allowed_old: require('../../assets/pins/casino_not_allowed_old.png'),
    unknown: require('../../assets/pins/casino_unknown.png'),
  },
};

export const POSITION_IMAGE = require('../../assets/pins/position.png');
export const TARGET_IMAGE = require('../../assets/pins/target.png');

export const PIN_SIZE = 44;

// Every image is centred on its coordinate, which is Apple Maps' default and not Google's.
export const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };

export function getPinImage({ category, status, isOld }) {
  return PIN_IMAGES[category][isOld ? `${status}_old` : status];
}
