// Reads objects out of a decoded dataset's columns.
import { CATEGORIES } from './enums.js';

export function readLocation({ locations }, index) {
  return {
    id: locations.id[index],
    name: locations.name[index],
    category: CATEGORIES[locations.category[index]],
    lat: locations.lat[index],
    lon: locations.lon[index],
    address: locations.address[index],
    city: locations.city[index],
    region: locations.region[index],
    postalCode: locations.postalCode[index],
    country: locations.country[index],
    phone: locations.phone[index],
  };
}

/** The comments of location `index` are rows `offsets[index]` up to `offsets[index + 1]`. */
export function computeCommentOffsets({ locations: { commentCount } }) {
  const offsets = new Uint32Array(commentCount.length + 1);
  for (let index = 0; index < commentCount.length; index++) {
    offsets[index + 1] = offsets[index] + commentCount[index];
  }
  return offsets;
}

export function readComments({ locations, comments }, commentOffsets, index) {
  const rows = [];
  for (let row = commentOffsets[index]; row < commentOffsets[index + 1]; row++) {
    rows.push({
      id: comments.id[row],
      locationId: locations.id[index],
      text: comments.text[row],
      status: comments.status[row],
      month: comments.month[row],
      source: comments.source[row],
    });
  }
  return rows;
}

/** Returns every location and comment, in the shape that `encodeDataset` takes. */
export function readAllRows(dataset) {
  const commentOffsets = computeCommentOffsets(dataset);
  const indexes = [...dataset.locations.id.keys()];
  return {
    locations: indexes.map((index) => readLocation(dataset, index)),
    comments: indexes.flatMap((index) => readComments(dataset, commentOffsets, index)),
  };
}
