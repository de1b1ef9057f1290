-- An author's own like no longer counts towards Featured.
UPDATE `photos` SET `recent_like_count` = `recent_like_count` - 1
WHERE (`user_id`, `id`) IN (SELECT `user_id`, `photo_id` FROM `photo_likes` WHERE `recent` = 1);--> statement-breakpoint
UPDATE `photo_likes` SET `recent` = 0
WHERE `recent` = 1 AND (`user_id`, `photo_id`) IN (SELECT `user_id`, `id` FROM `photos`);
