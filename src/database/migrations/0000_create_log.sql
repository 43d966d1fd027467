CREATE TABLE `drafts` (
	`key` text PRIMARY KEY NOT NULL,
	`values` text NOT NULL,
	`photo_file_name` text,
	`thumbnail_file_name` text,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `exports` (
	`id` text PRIMARY KEY NOT NULL,
	`request` text NOT NULL,
	`source_id` text NOT NULL,
	`title` text NOT NULL,
	`attempt_label` text,
	`file_name` text NOT NULL,
	`status` text NOT NULL,
	`render_count` integer NOT NULL,
	`coin_entry_id` text,
	`created_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `exports_by_source` ON `exports` (`source_id`);--> statement-breakpoint
CREATE TABLE `dishes` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`search_name` text NOT NULL,
	`cover_file_name` text,
	`cover_thumbnail_file_name` text,
	`reference_remake_id` text,
	`best_remake_id` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text DEFAULT 'local' NOT NULL,
	`sync_error_code` text,
	`deletion_state` text,
	`remake_count` integer DEFAULT 0 NOT NULL,
	`latest_remake_id` text,
	`last_cooked_on` text
);
--> statement-breakpoint
CREATE INDEX `dishes_by_cover` ON `dishes` (`cover_file_name`);--> statement-breakpoint
CREATE INDEX `dishes_by_cover_thumbnail` ON `dishes` (`cover_thumbnail_file_name`);--> statement-breakpoint
CREATE INDEX `dishes_unsynced` ON `dishes` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE TABLE `pins` (
	`remake_id` text NOT NULL,
	`sort_index` integer NOT NULL,
	`id` text NOT NULL,
	`label` text NOT NULL,
	`x` real NOT NULL,
	`y` real NOT NULL,
	`note` text,
	`voice_file_name` text,
	`created_at` text NOT NULL,
	PRIMARY KEY(`remake_id`, `sort_index`),
	FOREIGN KEY (`remake_id`) REFERENCES `remakes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `pins_by_creation` ON `pins` (`created_at`);--> statement-breakpoint
CREATE INDEX `pins_by_voice_note` ON `pins` (`voice_file_name`) WHERE voice_file_name IS NOT NULL;--> statement-breakpoint
CREATE TABLE `remakes` (
	`id` text PRIMARY KEY NOT NULL,
	`dish_id` text NOT NULL,
	`cooked_on` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`sync_state` text DEFAULT 'local' NOT NULL,
	`sync_error_code` text,
	`deletion_state` text,
	`photo_file_name` text NOT NULL,
	`thumbnail_file_name` text NOT NULL,
	`photo_width` integer NOT NULL,
	`photo_height` integer NOT NULL,
	`reference_remake_id` text,
	`crop` text NOT NULL,
	`alignment` text NOT NULL,
	`quality_ratings` text,
	`pantry_note` text NOT NULL,
	`method_note` text NOT NULL,
	`vs_last_note` text NOT NULL,
	`search_text` text NOT NULL,
	FOREIGN KEY (`dish_id`) REFERENCES `dishes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `remakes_by_dish` ON `remakes` (`dish_id`,`deletion_state`,`cooked_on`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `remakes_by_date` ON `remakes` (`deletion_state`,`cooked_on`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `remakes_by_photo` ON `remakes` (`photo_file_name`);--> statement-breakpoint
CREATE INDEX `remakes_by_thumbnail` ON `remakes` (`thumbnail_file_name`);--> statement-breakpoint
CREATE INDEX `remakes_unsynced` ON `remakes` (`sync_state`) WHERE sync_state <> 'synced';--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `cleanup_candidates` (
	`file_name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `remote_files` (
	`file_name` text PRIMARY KEY NOT NULL,
	`remote_key` text NOT NULL,
	`kind` text NOT NULL,
	`state` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `remote_files_remoteKey_unique` ON `remote_files` (`remote_key`);--> statement-breakpoint
CREATE INDEX `remote_files_missing` ON `remote_files` (`state`) WHERE state = 'missing';--> statement-breakpoint
CREATE TABLE `sync_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`revision` integer NOT NULL,
	`is_base_lost` integer NOT NULL,
	`conflict` text,
	`sent` text,
	`base` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `sync_entries_with_conflict` ON `sync_entries` (`id`) WHERE conflict IS NOT NULL;--> statement-breakpoint
CREATE TABLE `tombstones` (
	`id` text PRIMARY KEY NOT NULL
);
