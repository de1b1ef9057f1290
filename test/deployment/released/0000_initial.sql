-- What the server wrote in the format `0000_initial`, for three members who used every feature.

insert into `blocks` values
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', '2027-01-08T02:43:35.387Z'),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '2027-01-08T02:43:35.396Z');

insert into `changes` values
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'me', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 40),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'me', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 25),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'checkIn', 'b8b007d4-f8da-4612-8934-ad3a47f57160', 3),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'notice', 'a52dced3-3f33-466a-a1ac-6b4f8cce792d', 5),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'conditionReport', 'f7997f68-1436-4748-af14-8e537ad14af6', 7),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'correction', 'da4483d2-cbe6-4386-922d-3939f6c51139', 8),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'favourite', 'it-brigata-tridentina', 9),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'list', 'aa045b94-c24f-4165-874f-72014882a746', 10),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'listItem', 'aa045b94-c24f-4165-874f-72014882a746/it-brigata-tridentina', 11),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'photo', '161dfb78-2b01-4410-925b-50fcbea44d7f', 18),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'photo', '616d42fa-0ded-46b7-acb8-f8404956d97c', 8),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'notice', '118da693-877f-4c9f-a6fb-df4ae767adf6', 23),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'photoLike', '616d42fa-0ded-46b7-acb8-f8404956d97c', 16),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'notice', 'f8ccf478-499a-49c0-86db-c8ecef455726', 38),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'photoLike', '161dfb78-2b01-4410-925b-50fcbea44d7f', 9),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'review', 'it-brigata-tridentina', 24),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'tip', 'adc27a7d-3da3-4c54-8aad-b4e0e206309c', 21),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'tip', '09c159ca-515f-43c5-9204-838049190322', 10),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'report', 'afd96728-0b1f-44f5-b2a4-fa119bb8fd3a', 23),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'report', 'adcd4248-0c69-49e0-92c5-6fab5692020c', 12),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'report', '91bffe22-db08-40c1-bd14-aa1d039cf4a9', 14),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'notice', 'f3c9404b-d195-4550-b930-c8a0c42b23a6', 26),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'group', '417a748c-0d3a-49cc-87ce-eca60f07889e', 27),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'list', '417a748c-0d3a-49cc-87ce-eca60f07889e', 28),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'group', '97b866b3-f506-4e3d-938d-7631f40068c7', 31),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'list', '97b866b3-f506-4e3d-938d-7631f40068c7', 30),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'group', '97b866b3-f506-4e3d-938d-7631f40068c7', 15),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'list', '97b866b3-f506-4e3d-938d-7631f40068c7', 16),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'notice', 'e319114b-87ee-4f19-94da-073d4bbafebe', 39),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'group', 'deca0bf4-eacb-4623-8704-b5f515dd15f0', 21),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'list', 'deca0bf4-eacb-4623-8704-b5f515dd15f0', 18),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'group', 'deca0bf4-eacb-4623-8704-b5f515dd15f0', 35),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'list', 'deca0bf4-eacb-4623-8704-b5f515dd15f0', 36),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'notice', 'c91ccc37-4cd1-4989-8126-8ddc1c5fdc12', 24),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'block', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 37),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'block', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 22),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'me', '13f407af-b060-8315-8ce1-d193c95e2137', 20),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'checkIn', '00000000-0000-4000-8000-000000000001', 3),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'notice', '0cb2f9c1-6a98-4aac-a248-1c2c7a82ea54', 4),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'checkIn', '00000000-0000-4000-8000-000000000002', 6),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'checkIn', '00000000-0000-4000-8000-000000000003', 9),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'checkIn', '00000000-0000-4000-8000-000000000004', 15),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'review', 'it-alfredo-e-rodolfo-benini', 18);

insert into `check_ins` values
  ('b8b007d4-f8da-4612-8934-ad3a47f57160', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'it-brigata-tridentina', '2027-01-08', 'Ben', 5, '["dry"]', 0, '2027-01-08T02:43:35.086Z'),
  ('00000000-0000-4000-8000-000000000001', '13f407af-b060-8315-8ce1-d193c95e2137', 'it-alfredo-e-rodolfo-benini', '2027-01-08', NULL, NULL, '[]', 1, '2027-01-08T02:43:35.409Z'),
  ('00000000-0000-4000-8000-000000000002', '13f407af-b060-8315-8ce1-d193c95e2137', 'it-brigata-tridentina', '2026-08-01', NULL, 3, '[]', 0, '2027-01-08T02:43:35.415Z'),
  ('00000000-0000-4000-8000-000000000003', '13f407af-b060-8315-8ce1-d193c95e2137', 'it-brigata-tridentina', '2026-08-02', 'Dry', 4, '[]', 0, '2027-01-08T02:43:35.422Z');

insert into `condition_reports` values
  ('f7997f68-1436-4748-af14-8e537ad14af6', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'it-brigata-tridentina', '2025-07-12', '["wet_rock"]', '2027-01-08T02:43:35.117Z');

insert into `corrections` values
  ('da4483d2-cbe6-4386-922d-3939f6c51139', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'it-brigata-tridentina', '{"durationMin":135}', 'Ben', 'open', '2027-01-08T02:43:35.127Z');

insert into `favourites` values
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'it-brigata-tridentina', '2027-01-08T02:43:35.141Z');

insert into `figure_editions` values
  ('c5847ad7-613e-412c-a663-c6baf195a199');

insert into `group_members` values
  ('417a748c-0d3a-49cc-87ce-eca60f07889e', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'owner', '2027-01-08T02:43:35.342Z'),
  ('97b866b3-f506-4e3d-938d-7631f40068c7', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'owner', '2027-01-08T02:43:35.351Z'),
  ('97b866b3-f506-4e3d-938d-7631f40068c7', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'member', '2027-01-08T02:43:35.358Z'),
  ('deca0bf4-eacb-4623-8704-b5f515dd15f0', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'owner', '2027-01-08T02:43:35.371Z');

insert into `group_removals` values
  ('deca0bf4-eacb-4623-8704-b5f515dd15f0', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a');

insert into `groups` values
  ('417a748c-0d3a-49cc-87ce-eca60f07889e', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'Ben', 'b4fc7d26fe8d103696e7', '2027-01-08T02:43:35.341Z'),
  ('97b866b3-f506-4e3d-938d-7631f40068c7', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'Sunday club', 'd7791b33dfacab32a0a1', '2027-01-08T02:43:35.350Z'),
  ('deca0bf4-eacb-4623-8704-b5f515dd15f0', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'Sunday club', 'a4327f9faf1cf7c8637f', '2027-01-08T02:43:35.370Z');

insert into `id_keys` values
  ('fa98bd53c17427e29c0f6b1c1ead381c46feedaed4d85e2b3c51892916e03cfa');

insert into `identities` values
  ('google', 'demo:Ben', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a'),
  ('google', 'demo:Moderator', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d'),
  ('google', 'demo:Ada', '13f407af-b060-8315-8ce1-d193c95e2137');

insert into `list_items` values
  ('aa045b94-c24f-4165-874f-72014882a746', 'it-brigata-tridentina', 'Ben', 0);

insert into `lists` values
  ('aa045b94-c24f-4165-874f-72014882a746', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', NULL, 'Ben', 'Ben', 0, 0, '2027-01-08T02:43:35.149Z'),
  ('417a748c-0d3a-49cc-87ce-eca60f07889e', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '417a748c-0d3a-49cc-87ce-eca60f07889e', 'Ben', NULL, 0, 0, '2027-01-08T02:43:35.341Z'),
  ('97b866b3-f506-4e3d-938d-7631f40068c7', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '97b866b3-f506-4e3d-938d-7631f40068c7', 'Sunday club', NULL, 0, 0, '2027-01-08T02:43:35.351Z'),
  ('deca0bf4-eacb-4623-8704-b5f515dd15f0', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'deca0bf4-eacb-4623-8704-b5f515dd15f0', 'Sunday club', NULL, 0, 0, '2027-01-08T02:43:35.371Z');

insert into `notices` values
  ('a52dced3-3f33-466a-a1ac-6b4f8cce792d', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '{"kind":"badge_earned","code":"first_via_ferrata"}', NULL, 0, '2027-01-08T02:43:35.097Z'),
  ('f3c9404b-d195-4550-b930-c8a0c42b23a6', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '{"kind":"content_hidden","targetType":"review","routeId":"it-brigata-tridentina"}', NULL, 0, '2027-01-08T02:43:35.333Z'),
  ('0cb2f9c1-6a98-4aac-a248-1c2c7a82ea54', '13f407af-b060-8315-8ce1-d193c95e2137', '{"kind":"badge_earned","code":"first_via_ferrata"}', NULL, 0, '2027-01-08T02:43:35.410Z');

insert into `photo_likes` values
  ('616d42fa-0ded-46b7-acb8-f8404956d97c', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 1, '2027-01-08T02:43:35.263Z'),
  ('161dfb78-2b01-4410-925b-50fcbea44d7f', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 1, '2027-01-08T02:43:35.271Z');

insert into `photo_quotas` values
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '2027-01-08', 1),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', '2027-01-08', 1);

insert into `photos` values
  ('161dfb78-2b01-4410-925b-50fcbea44d7f', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'it-brigata-tridentina', NULL, '14b7f901-4919-45e9-899e-4a0e9fa2f274', 64, 48, 1, 1, 'visible', '2027-01-08T02:43:35.198Z'),
  ('616d42fa-0ded-46b7-acb8-f8404956d97c', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'it-brigata-tridentina', NULL, 'd767f512-a9f0-460c-97a7-90a286d33fda', 64, 48, 1, 1, 'visible', '2027-01-08T02:43:35.233Z');

insert into `ranking_entries` values
  ('week', '2027-W01', 'user', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 15, '2027-01-08T02:43:35.295Z'),
  ('week', '2027-W01', 'route', 'it-brigata-tridentina', 1, '2027-01-08T02:43:35.086Z'),
  ('month', '2027-01', 'user', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 15, '2027-01-08T02:43:35.295Z'),
  ('month', '2027-01', 'route', 'it-brigata-tridentina', 1, '2027-01-08T02:43:35.086Z'),
  ('week', '2027-W01', 'user', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 5, '2027-01-08T02:43:35.302Z'),
  ('month', '2027-01', 'user', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 5, '2027-01-08T02:43:35.302Z'),
  ('week', '2026-W31', 'user', '13f407af-b060-8315-8ce1-d193c95e2137', 20, '2027-01-08T02:43:35.422Z'),
  ('week', '2026-W31', 'route', 'it-brigata-tridentina', 2, '2027-01-08T02:43:35.422Z'),
  ('month', '2026-08', 'user', '13f407af-b060-8315-8ce1-d193c95e2137', 20, '2027-01-08T02:43:35.422Z'),
  ('month', '2026-08', 'route', 'it-brigata-tridentina', 2, '2027-01-08T02:43:35.422Z'),
  ('week', '2027-W01', 'user', '13f407af-b060-8315-8ce1-d193c95e2137', 5, '2027-01-08T02:43:35.440Z'),
  ('month', '2027-01', 'user', '13f407af-b060-8315-8ce1-d193c95e2137', 5, '2027-01-08T02:43:35.440Z');

insert into `ranking_tiers` values
  ('2027-W01', 10, '2027-01-08', 0),
  ('2027-01', 10, '2027-01-08', 0),
  ('2027-W01', 13, '2027-01-08', 0),
  ('2027-01', 13, '2027-01-08', 0),
  ('2027-W01', 3, '2027-01-08', 0),
  ('2027-01', 3, '2027-01-08', 0),
  ('2027-W01', 18, '2027-01-08', 0),
  ('2027-01', 18, '2027-01-08', 0),
  ('2027-W01', 20, '2027-01-08', 0),
  ('2027-01', 20, '2027-01-08', 0),
  ('2027-W01', 5, '2027-01-08', 2),
  ('2027-01', 5, '2027-01-08', 2),
  ('2027-W01', 15, '2027-01-08', 1),
  ('2027-01', 15, '2027-01-08', 1),
  ('2026-W31', 10, '2027-01-08', 0),
  ('2026-08', 10, '2027-01-08', 0),
  ('2026-W31', 20, '2027-01-08', 1),
  ('2026-08', 20, '2027-01-08', 1),
  ('2026-W32', 10, '2027-01-08', 0),
  ('2026-08', 30, '2027-01-08', 0);

insert into `receipts` values
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '5bf50b83-1cdc-40e8-b07d-3fdedaf4c9f2', 'POST /checkins', '{"id":"b8b007d4-f8da-4612-8934-ad3a47f57160","routeId":"it-brigata-tridentina","date":"2027-01-08","note":"Ben","rating":5,"conditions":["dry"],"imported":false,"userId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","createdAt":"2027-01-08T02:43:35.086Z"}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '0e58358e-e526-4645-9a83-5753b0ce4a3d', 'POST /conditions', '{"date":"2025-07-12","conditions":["wet_rock"],"id":"f7997f68-1436-4748-af14-8e537ad14af6","routeId":"it-brigata-tridentina","userId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","createdAt":"2027-01-08T02:43:35.117Z"}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '024935c0-8ce9-485c-8d29-6cf952c81542', 'POST /corrections', '{"id":"da4483d2-cbe6-4386-922d-3939f6c51139","routeId":"it-brigata-tridentina","changes":{"durationMin":135},"note":"Ben","userId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","status":"open","createdAt":"2027-01-08T02:43:35.127Z"}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '0330a90f-e241-431b-a6ca-6e1e731a4135', 'POST /favourites', '{"userId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","routeId":"it-brigata-tridentina","createdAt":"2027-01-08T02:43:35.141Z"}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'df1226c0-76b4-4e54-9c9c-43a5c6445c04', 'POST /lists', '{"id":"aa045b94-c24f-4165-874f-72014882a746","name":"Ben","note":"Ben","ownerId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","groupId":null,"position":0,"shared":false,"createdAt":"2027-01-08T02:43:35.149Z"}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '40c1cb6e-68db-49e8-bb83-625c88e4c073', 'POST /lists/aa045b94-c24f-4165-874f-72014882a746/items', '{"routeId":"it-brigata-tridentina","note":"Ben","listId":"aa045b94-c24f-4165-874f-72014882a746","position":0}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '2f258127-8f5d-4c6d-a6ac-ec0e5919ca4f', 'POST /media', '{"id":"161dfb78-2b01-4410-925b-50fcbea44d7f","userId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","routeId":"it-brigata-tridentina","checkInId":null,"mediaId":"14b7f901-4919-45e9-899e-4a0e9fa2f274","width":64,"height":48,"likeCount":0,"status":"pending","createdAt":"2027-01-08T02:43:35.198Z"}'),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', '437c8ffe-2978-440e-8166-3a4d20f4929d', 'POST /media', '{"id":"616d42fa-0ded-46b7-acb8-f8404956d97c","userId":"4c555c0c-0d8b-875e-8cbf-81f600c12e0d","routeId":"it-brigata-tridentina","checkInId":null,"mediaId":"d767f512-a9f0-460c-97a7-90a286d33fda","width":64,"height":48,"likeCount":0,"status":"pending","createdAt":"2027-01-08T02:43:35.233Z"}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '6fdf3276-022f-4cbb-bd46-9cff2d2872d6', 'PUT /photos/616d42fa-0ded-46b7-acb8-f8404956d97c/like', '{}'),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'e6a1a5a0-e904-4038-a0cf-6a8c02b4c343', 'PUT /photos/161dfb78-2b01-4410-925b-50fcbea44d7f/like', '{}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '0f1302dd-124e-445a-a1e4-edc8b4c5def2', 'POST /reviews', '{"rating":4,"text":"Written by Ben","id":"aed9eea3-1c8e-4f20-aee3-f28a43722775","routeId":"it-brigata-tridentina","userId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","status":"visible","createdAt":"2027-01-08T02:43:35.286Z","editedAt":null,"deleted":false}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '6b5794e7-2b90-4c86-8c54-1763ab31cba4', 'POST /tips', '{"text":"Written by Ben","id":"adc27a7d-3da3-4c54-8aad-b4e0e206309c","routeId":"it-brigata-tridentina","userId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","status":"visible","createdAt":"2027-01-08T02:43:35.295Z"}'),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', '075e2ce7-2c4d-4bdc-8065-e08eb24f1a5a', 'POST /tips', '{"text":"Start early.","id":"09c159ca-515f-43c5-9204-838049190322","routeId":"it-brigata-tridentina","userId":"4c555c0c-0d8b-875e-8cbf-81f600c12e0d","status":"visible","createdAt":"2027-01-08T02:43:35.302Z"}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '5cbfdc63-3e68-4a21-acaf-554343f19aa1', 'POST /reports', '{"targetType":"tip","targetId":"09c159ca-515f-43c5-9204-838049190322","id":"afd96728-0b1f-44f5-b2a4-fa119bb8fd3a","reason":"Written by Ben","reporterId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","status":"open","createdAt":"2027-01-08T02:43:35.310Z"}'),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', '12001788-4e29-4cfd-8424-4d942b151d71', 'POST /reports', '{"targetType":"tip","targetId":"adc27a7d-3da3-4c54-8aad-b4e0e206309c","id":"adcd4248-0c69-49e0-92c5-6fab5692020c","reason":"spam","reporterId":"4c555c0c-0d8b-875e-8cbf-81f600c12e0d","status":"open","createdAt":"2027-01-08T02:43:35.316Z"}'),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', '7c812946-acdb-4656-a581-7a72f4005be1', 'POST /reports', '{"targetType":"review","targetId":"aed9eea3-1c8e-4f20-aee3-f28a43722775","id":"91bffe22-db08-40c1-bd14-aa1d039cf4a9","reason":"spam","reporterId":"4c555c0c-0d8b-875e-8cbf-81f600c12e0d","status":"open","createdAt":"2027-01-08T02:43:35.324Z"}'),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', '4e64d1ed-94a4-4af9-b467-c59e62276c5b', 'POST /moderation/verdicts', '{}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '9386414d-2ccf-4dce-a22a-f4f090f60f43', 'POST /groups', '{"id":"417a748c-0d3a-49cc-87ce-eca60f07889e","ownerId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","name":"Ben","inviteCode":"b4fc7d26fe8d103696e7","createdAt":"2027-01-08T02:43:35.341Z","memberCount":1}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '224c0dc4-7a08-464d-a280-b1086e4ae743', 'POST /groups', '{"id":"97b866b3-f506-4e3d-938d-7631f40068c7","ownerId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","name":"Sunday club","inviteCode":"d7791b33dfacab32a0a1","createdAt":"2027-01-08T02:43:35.350Z","memberCount":1}'),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'ed2535e3-a140-431e-8674-2e23657e45b0', 'POST /groups/join', '{"id":"97b866b3-f506-4e3d-938d-7631f40068c7","ownerId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","name":"Sunday club","inviteCode":"d7791b33dfacab32a0a1","createdAt":"2027-01-08T02:43:35.350Z","memberCount":2}'),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'e01a996c-1489-4f86-853b-b962776607f6', 'POST /groups', '{"id":"deca0bf4-eacb-4623-8704-b5f515dd15f0","ownerId":"4c555c0c-0d8b-875e-8cbf-81f600c12e0d","name":"Sunday club","inviteCode":"a4327f9faf1cf7c8637f","createdAt":"2027-01-08T02:43:35.370Z","memberCount":1}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'cefa4a8e-f42f-4a81-a871-f6291470fcf0', 'POST /groups/join', '{"id":"deca0bf4-eacb-4623-8704-b5f515dd15f0","ownerId":"4c555c0c-0d8b-875e-8cbf-81f600c12e0d","name":"Sunday club","inviteCode":"a4327f9faf1cf7c8637f","createdAt":"2027-01-08T02:43:35.370Z","memberCount":2}'),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', '012a3126-f114-48e0-9028-efe540102ecc', 'DELETE /groups/deca0bf4-eacb-4623-8704-b5f515dd15f0/members/110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '{}'),
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'b3c8d8e5-79b4-4b55-92d7-7f4676667c54', 'POST /blocks', '{"blockedId":"4c555c0c-0d8b-875e-8cbf-81f600c12e0d","displayName":"Moderator","createdAt":"2027-01-08T02:43:35.387Z"}'),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'ecfd98b1-d5ce-4580-a78f-24d840fa2bb6', 'POST /blocks', '{"blockedId":"110bf07d-54f7-8947-8f7f-7f4ea2075a5a","displayName":"Ben","createdAt":"2027-01-08T02:43:35.396Z"}'),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'sent-before', 'POST /checkins', '{"id":"00000000-0000-4000-8000-000000000004","routeId":"it-brigata-tridentina","date":"2026-08-03","note":null,"rating":null,"conditions":[],"imported":false,"userId":"13f407af-b060-8315-8ce1-d193c95e2137","createdAt":"2027-01-08T02:43:35.427Z"}');

insert into `reports` values
  ('afd96728-0b1f-44f5-b2a4-fa119bb8fd3a', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'tip', '09c159ca-515f-43c5-9204-838049190322', 'Written by Ben', 'open', '2027-01-08T02:43:35.310Z'),
  ('adcd4248-0c69-49e0-92c5-6fab5692020c', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'tip', 'adc27a7d-3da3-4c54-8aad-b4e0e206309c', 'spam', 'open', '2027-01-08T02:43:35.316Z'),
  ('91bffe22-db08-40c1-bd14-aa1d039cf4a9', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'review', 'aed9eea3-1c8e-4f20-aee3-f28a43722775', 'spam', 'hidden', '2027-01-08T02:43:35.324Z');

insert into `reviews` values
  ('aed9eea3-1c8e-4f20-aee3-f28a43722775', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'it-brigata-tridentina', 'Written by Ben', 'hidden', '2027-01-08T02:43:35.286Z', 4, NULL, 0),
  ('1ec2964b-bf4a-4b10-924a-766a49c4f5d5', '13f407af-b060-8315-8ce1-d193c95e2137', 'it-alfredo-e-rodolfo-benini', 'A fine day out, with wide views.', 'visible', '2027-01-08T02:43:35.440Z', 4, NULL, 0);

insert into `routes` values
  ('it-alfredo-e-rodolfo-benini', 1, 4, 1, NULL, 0, 0, '2027-01-08T02:43:35.530Z', '{"name":"Ferrata Alfredo e Rodolfo Benini","altNames":["Sentiero Benini","Via delle Bocchette"],"country":"IT","region":"Trentino-Alto Adige","municipality":"Ville d''Anaunia","massif":"Dolomiti di Brenta","lat":46.21551,"lng":10.90265,"difficulty":3,"sourceGrade":"OSM 2; SAT EEA-D","lengthM":5170,"gainM":589,"altMinM":2444,"altMaxM":2910,"durationMin":215,"features":["ladder","cable_car"],"access":null,"trailhead":"Passo del Grostè","startsAt":"Passo del Grostè","endsAt":"Bocca di Tuckett","trails":["305"],"hut":"Rifugio Stoppani","parkingLat":46.23645,"parkingLng":10.83519,"closure":{"reason":"Rock collapse on Cima Falkner","checkedOn":"2026-12-30"},"osm":["r6454152","w43080624","w389876267"],"sat":"O305","modelLabelled":["features","trailhead","parkingLat","parkingLng"]}', '{}'),
  ('it-brigata-tridentina', 3, 9, 2, NULL, 0, 0, '2027-01-08T02:43:35.531Z', '{"name":"Ferrata Brigata Tridentina","altNames":["Pisciadùsteig","Pisciadù Klettersteig"],"country":"IT","region":"Trentino-Alto Adige","municipality":"Corvara in Badia","massif":"Sella","lat":46.54566,"lng":11.82494,"difficulty":4,"sourceGrade":"OSM 2, 3, 4","lengthM":890,"gainM":600,"altMinM":1965,"altMaxM":2475,"durationMin":null,"features":["bridge","ladder"],"access":null,"trailhead":"Parcheggio Pisciadù","startsAt":null,"endsAt":null,"trails":[],"hut":"Rifugio Franco Cavazza al Pisciadù","parkingLat":46.54763,"parkingLng":11.82115,"closure":null,"osm":["r6625270","w38424728","w38424729","w171421505","w171421509","w827478744","w827485514"],"sat":null,"modelLabelled":["massif","features","trailhead","parkingLat","parkingLng"]}', '{"gainM":600}');

insert into `score_events` values
  ('checkIn', 'b8b007d4-f8da-4612-8934-ad3a47f57160', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'it-brigata-tridentina', '2027-01-08', '2027-01-08T02:43:35.086Z'),
  ('photo', '161dfb78-2b01-4410-925b-50fcbea44d7f', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'it-brigata-tridentina', '2027-01-08', '2027-01-08T02:43:35.198Z'),
  ('photo', '616d42fa-0ded-46b7-acb8-f8404956d97c', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'it-brigata-tridentina', '2027-01-08', '2027-01-08T02:43:35.233Z'),
  ('tip', 'adc27a7d-3da3-4c54-8aad-b4e0e206309c', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'it-brigata-tridentina', '2027-01-08', '2027-01-08T02:43:35.295Z'),
  ('tip', '09c159ca-515f-43c5-9204-838049190322', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'it-brigata-tridentina', '2027-01-08', '2027-01-08T02:43:35.302Z'),
  ('checkIn', '00000000-0000-4000-8000-000000000002', '13f407af-b060-8315-8ce1-d193c95e2137', 'it-brigata-tridentina', '2026-08-01', '2027-01-08T02:43:35.415Z'),
  ('checkIn', '00000000-0000-4000-8000-000000000003', '13f407af-b060-8315-8ce1-d193c95e2137', 'it-brigata-tridentina', '2026-08-02', '2027-01-08T02:43:35.422Z'),
  ('review', '1ec2964b-bf4a-4b10-924a-766a49c4f5d5', '13f407af-b060-8315-8ce1-d193c95e2137', 'it-alfredo-e-rodolfo-benini', '2027-01-08', '2027-01-08T02:43:35.440Z');

insert into `sessions` values
  ('79ce676891252805e138f0b123cfc304dab6fc72e930e276156e1539b82b1fba', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', '2028-01-08T02:43:35.045Z'),
  ('37b6d08466860aadf17d6aecad8c451ea0966a2e2e0ee670576e7cd267531562', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', '2028-01-08T02:43:35.052Z'),
  ('5485644bd816ff6c0834e0f72f3deea8faabc6ebe83581ea1e5dd75f8be2e462', '13f407af-b060-8315-8ce1-d193c95e2137', '2028-01-08T02:43:35.404Z'),
  ('c4afa834a95d90daadc18ca0a66b7087a94b993d5c99b440617d1b42fdee503d', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', '2028-01-08T02:43:35.443Z');

insert into `tips` values
  ('adc27a7d-3da3-4c54-8aad-b4e0e206309c', '110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'it-brigata-tridentina', 'Written by Ben', 'visible', '2027-01-08T02:43:35.295Z'),
  ('09c159ca-515f-43c5-9204-838049190322', '4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'it-brigata-tridentina', 'Start early.', 'visible', '2027-01-08T02:43:35.302Z');

insert into `user_badges` values
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'first_via_ferrata', '2027-01-08T02:43:35.097Z'),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'first_via_ferrata', '2027-01-08T02:43:35.409Z');

insert into `users` values
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'Ben', NULL, 'member', 15, 1, 2475, 600, 1, 1, '2027-01-08T02:43:35.042Z', '2027-01-08T02:43:35.042Z', NULL, NULL),
  ('4c555c0c-0d8b-875e-8cbf-81f600c12e0d', 'Moderator', NULL, 'moderator', 5, 0, 0, 0, 0, 1, '2027-01-08T02:43:35.050Z', '2027-01-08T02:43:35.050Z', NULL, NULL),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'Ada', NULL, 'member', 25, 2, 2910, 1789, 1, 1, '2027-01-08T02:43:35.400Z', '2027-01-08T02:43:35.400Z', NULL, NULL);

insert into `vote_counts` values
  ('it-brigata-tridentina', 5, 1),
  ('it-brigata-tridentina', 4, 1),
  ('it-brigata-tridentina', 3, 0),
  ('it-alfredo-e-rodolfo-benini', 4, 1);

insert into `votes` values
  ('110bf07d-54f7-8947-8f7f-7f4ea2075a5a', 'it-brigata-tridentina', 5),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'it-brigata-tridentina', 4),
  ('13f407af-b060-8315-8ce1-d193c95e2137', 'it-alfredo-e-rodolfo-benini', 4);
