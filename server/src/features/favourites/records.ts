import { SyncedRecords } from '../../records/syncedRecords';
import { favourites } from '../../tables/favourites';

export const favouriteRecords = new SyncedRecords({
  type: 'favourite',
  table: favourites,
  key: ['userId', 'routeId'],
  owner: 'userId',
});
