CREATE TABLE `ai_jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`kind` text NOT NULL,
	`remote_id` text,
	`state` text NOT NULL,
	`attempts` integer DEFAULT 0 NOT NULL,
	`owner_uid` text NOT NULL,
	`request` text NOT NULL,
	`next_part` integer DEFAULT 0 NOT NULL,
	`not_before` integer,
	`any_network` integer DEFAULT false NOT NULL,
	`failure` text,
	`earlier_status` text NOT NULL,
	`earlier_error` text,
	`replaces_edit_at` integer,
	`held_result` text,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `ai_jobs_noteId_unique` ON `ai_jobs` (`note_id`);--> statement-breakpoint
CREATE INDEX `ai_jobs_by_state` ON `ai_jobs` (`state`);--> statement-breakpoint
CREATE TABLE `ai_results` (
	`note_id` text PRIMARY KEY NOT NULL,
	`engine` text,
	`generated_at` integer NOT NULL,
	`edited_at` integer,
	`has_timestamps` integer NOT NULL,
	`summary` text,
	`takeaways` text DEFAULT '[]' NOT NULL,
	`takeaway_citations` text DEFAULT '[]' NOT NULL,
	`references` text DEFAULT '[]' NOT NULL,
	`insights` text DEFAULT '[]' NOT NULL,
	`prompts` text DEFAULT '[]' NOT NULL,
	`prayer` text,
	`transcript` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `ai_sendings` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text,
	`owner_uid` text NOT NULL,
	`kind` text NOT NULL,
	`range` text,
	`processor` text,
	`sent_at` integer,
	`sent_bytes` integer DEFAULT 0 NOT NULL,
	`on_server` integer DEFAULT true NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `ai_sendings_by_note` ON `ai_sendings` (`note_id`);--> statement-breakpoint
CREATE INDEX `ai_sendings_on_server` ON `ai_sendings` (`on_server`);--> statement-breakpoint
CREATE TABLE `highlights` (
	`id` text PRIMARY KEY NOT NULL,
	`ref` integer NOT NULL,
	`color` text NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `highlights_by_ref` ON `highlights` (`ref`);--> statement-breakpoint
CREATE TABLE `saved_passages` (
	`id` text PRIMARY KEY NOT NULL,
	`ref` integer NOT NULL,
	`label` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `saved_passages_by_ref` ON `saved_passages` (`ref`);--> statement-breakpoint
CREATE TABLE `verse_notes` (
	`id` text PRIMARY KEY NOT NULL,
	`ref` integer NOT NULL,
	`text` text NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `verse_notes_by_ref` ON `verse_notes` (`ref`);--> statement-breakpoint
CREATE TABLE `flashcards` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text,
	`verse_ref` integer,
	`generated` integer DEFAULT false NOT NULL,
	`last_result` text,
	`review_count` integer DEFAULT 0 NOT NULL,
	`reviewed_at` integer,
	`due_at` integer DEFAULT 0 NOT NULL,
	`stability` real DEFAULT 0 NOT NULL,
	`difficulty` real DEFAULT 0 NOT NULL,
	`front` text NOT NULL,
	`back` text NOT NULL,
	`citation` text,
	`original` text,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `flashcards_by_note` ON `flashcards` (`note_id`);--> statement-breakpoint
CREATE INDEX `flashcards_by_due` ON `flashcards` (`due_at`);--> statement-breakpoint
CREATE TABLE `discarded_files` (
	`uri` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `indexed_notes` (
	`key` integer PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`stale` integer NOT NULL,
	`precedence` integer NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `indexed_notes_noteId_unique` ON `indexed_notes` (`note_id`);--> statement-breakpoint
CREATE INDEX `indexed_notes_stale` ON `indexed_notes` (`key`) WHERE stale > 0;--> statement-breakpoint
CREATE TABLE `note_references` (
	`note_id` text NOT NULL,
	`part` integer NOT NULL,
	`ref` integer NOT NULL,
	`origin` text NOT NULL,
	`at_sec` real,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `note_references_by_ref` ON `note_references` (`ref`,`note_id`,`at_sec`,`origin`);--> statement-breakpoint
CREATE INDEX `note_references_by_note` ON `note_references` (`note_id`,`part`);--> statement-breakpoint
CREATE TABLE `attachments` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`image_uri` text NOT NULL,
	`created_at` integer NOT NULL,
	`at_sec` real,
	`text` text,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `attachments_by_note` ON `attachments` (`note_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `attachments_unread` ON `attachments` (`created_at`) WHERE "text" is null;--> statement-breakpoint
CREATE TABLE `audio_marks` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`at_sec` real NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `audio_marks_by_note` ON `audio_marks` (`note_id`,`at_sec`);--> statement-breakpoint
CREATE TABLE `playback_positions` (
	`note_id` text PRIMARY KEY NOT NULL,
	`at_sec` real NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `folders` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`name_key` text NOT NULL,
	`sort_order` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `folders_nameKey_unique` ON `folders` (`name_key`);--> statement-breakpoint
CREATE TABLE `notes` (
	`id` text PRIMARY KEY NOT NULL,
	`title` text NOT NULL,
	`title_is_automatic` integer DEFAULT true NOT NULL,
	`source` text NOT NULL,
	`status` text DEFAULT 'draft' NOT NULL,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL,
	`pinned` integer DEFAULT false NOT NULL,
	`folder_id` text,
	`speaker` text,
	`series` text,
	`preached_on` text,
	`audio_uri` text,
	`duration_sec` real,
	`audio_parts` text,
	`link_url` text,
	`question` text,
	`scan_ref` integer,
	`error_message` text,
	`paragraph_times` text DEFAULT '[]' NOT NULL,
	`user_text` text DEFAULT '' NOT NULL,
	FOREIGN KEY (`folder_id`) REFERENCES `folders`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `notes_by_date` ON `notes` (`pinned`,`created_at`,`id`);--> statement-breakpoint
CREATE INDEX `notes_by_folder` ON `notes` (`folder_id`,`pinned`,`created_at`,`id`);--> statement-breakpoint
CREATE TABLE `recording_remarks` (
	`note_id` text NOT NULL,
	`kind` text NOT NULL,
	`start_sec` real NOT NULL,
	`end_sec` real NOT NULL,
	PRIMARY KEY(`note_id`, `kind`, `start_sec`),
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `recording_segments` (
	`id` text PRIMARY KEY NOT NULL,
	`note_id` text NOT NULL,
	`position` integer NOT NULL,
	`path` text NOT NULL,
	`kind` text NOT NULL,
	FOREIGN KEY (`note_id`) REFERENCES `notes`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `recording_segments_by_note` ON `recording_segments` (`note_id`);--> statement-breakpoint
CREATE TABLE `reflection_days` (
	`date` text PRIMARY KEY NOT NULL,
	`day_index` integer NOT NULL,
	`step` text NOT NULL,
	`completed_at` integer,
	`updated_at` integer NOT NULL,
	`journal` text
);
--> statement-breakpoint
CREATE INDEX `reflection_days_completed` ON `reflection_days` (`date`) WHERE completed_at is not null;