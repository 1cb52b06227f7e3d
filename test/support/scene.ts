import {ask} from './conversations';
import {freshSpot} from './fixtures';

/** One of every record: an owner's posts, and what the other party did about them. */
export async function setScene(
  signUp,
  {post = {}, spot = freshSpot(), photoBytes = undefined} = {},
) {
  const names = ['Ottoline', 'Tom', 'Sam'];
  const [owner, other, stranger] = await Promise.all(
    names.map(name => signUp(name)),
  );
  await owner.post('/dev/pro', {expires_in_seconds: 86_400});

  const photo = await owner.uploadPhoto(photoBytes);
  const item = await owner.postItem({
    ...spot,
    location_type: 'home',
    photo_ids: [photo.id],
    ...post,
  });
  const thread = await ask(other, item, 'Is it free?');
  await owner.put('/me/alert-rule', {
    ...spot,
    radius_km: 2,
    categories: ['books'],
  });
  const unwanted = await (await signUp('Pest')).postItem(freshSpot());

  return {
    owner,
    other,
    stranger,
    spot,
    photo,
    item,
    thread,
    event: await owner.postEvent({
      lat: Number(spot.lat.toFixed(2)),
      lng: Number(spot.lng.toFixed(2)),
      anonymous: post.anonymous,
    }),
    request: await owner.postRequest({...spot, title: 'Any dining chair'}),
    comment: await other.post(`/items/${item.id}/comments`, {
      body: 'Still there?',
    }),
    filter: await owner.post('/me/saved-filters', {
      name: 'Books',
      radius_km: 2,
    }),
    block: await owner.post('/blocks', {
      target_type: 'item',
      target_id: unwanted.id,
    }),
  };
}
