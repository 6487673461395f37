@import 'tailwindcss';
@config '../tailwind.config.ts';

@font-face {
  font-family: 'SourceSerif4-Bold';
  src: url('@levare/shared/fonts/SourceSerif4-Bold.ttf');
}
@font-face {
  font-family: 'Geist-Regular';
  src: url('@levare/shared/fonts/Geist-Regular.ttf');
}
@font-face {
  font-family: 'Geist-SemiBold';
  src: url('@levare/shared/fonts/Geist-SemiBold.ttf');
}
@font-face {
  font-family: 'GeistMono-Regular';
  src: url('@levare/shared/fonts/GeistMono-Regular.ttf');
}

@layer base {
  html {
    /* Keeps a focused control clear of the bottom tabs. */
    @apply scroll-pb-24;
  }
  :is(h1, h2) {
    @apply text-balance;
  }
  p {
    @apply text-pretty;
  }
  :focus-visible {
    @apply outline-2 outline-offset-2 outline-primary;
  }
  :is(button, select, summary):not(:disabled) {
    @apply cursor-pointer;
  }
  svg {
    @apply shrink-0;
  }
}

@layer components {
  /* An outlined group whose children are separated by dividers. */
  .panel {
    @apply divide-y-1 divide-divider overflow-hidden rounded-list border border-outline bg-surface;
  }
  .panel-row {
    @apply flex min-h-13 w-full items-center gap-3 px-4 py-2.5 text-left;
  }
  .pressable {
    @apply -outline-offset-2 transition-colors hover:bg-surfaceVariant/50 active:bg-surfaceVariant;
  }
  .dialog-actions {
    @apply mt-1 flex flex-wrap gap-2 *:grow;
  }
  .command {
    @apply rounded-control bg-surfaceVariant px-3 py-2.5 select-all;
  }
  .input {
    @apply h-target w-full min-w-0 rounded-control border border-outline bg-surface px-3 text-ellipsis -outline-offset-1 focus:border-primary aria-invalid:border-dangerText aria-invalid:outline-dangerText;
  }
  .slider {
    @apply h-target w-full cursor-pointer appearance-none rounded-control bg-size-[100%_6px] bg-center bg-no-repeat;
    background-image: linear-gradient(
      to right,
      var(--color-primary) var(--fill),
      var(--color-divider) var(--fill)
    );
  }
  .slider::-webkit-slider-thumb {
    @apply slider-thumb;
  }
  .slider::-moz-range-thumb {
    @apply slider-thumb;
  }
}

@utility slider-thumb {
  @apply box-border size-7 appearance-none rounded-full border border-text bg-surface;
}
