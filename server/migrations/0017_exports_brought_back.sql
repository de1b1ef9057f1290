DROP INDEX `photos_user`;--> statement-breakpoint
ALTER TABLE `photos` ADD `import_id` text;--> statement-breakpoint
CREATE INDEX `photos_user` ON `photos` (`user_id`,`status`,`created_at`,`id`,`import_id`);--> statement-breakpoint
DROP INDEX `reviews_user`;--> statement-breakpoint
ALTER TABLE `reviews` ADD `import_id` text;--> statement-breakpoint
CREATE INDEX `reviews_user` ON `reviews` (`user_id`,`status`,`created_at`,`import_id`);--> statement-breakpoint
DROP INDEX `tips_user`;--> statement-breakpoint
ALTER TABLE `tips` ADD `import_id` text;--> statement-breakpoint
CREATE INDEX `tips_user` ON `tips` (`user_id`,`status`,`created_at`,`import_id`);--> statement-breakpoint
ALTER TABLE `favourites` ADD `import_id` text;--> statement-breakpoint
ALTER TABLE `lists` ADD `import_id` text;