@import 'tailwindcss';
@config '../tailwind.config.ts';

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('../../mobile/assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('../../mobile/assets/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600 700;
  font-display: swap;
  src: url('../../mobile/assets/fonts/PlusJakartaSans-Bold.ttf');
}

@theme {
  --font-sans: Inter, system-ui, sans-serif;
  --font-title: 'Plus Jakarta Sans', Inter, system-ui, sans-serif;
}

@layer base {
  :root {
    color-scheme: light dark;
  }

  body {
    @apply bg-backdrop-to text-body text-ink-plain wrap-anywhere;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-action;
  }

  .lucide {
    @apply size-icon shrink-0;
  }
}

@utility card {
  @apply rounded-card border border-edge bg-surface p-gutter;
}

@utility pressable {
  @apply cursor-pointer transition-[opacity,scale] active:scale-[0.99] active:opacity-80;
}

@utility text-link {
  @apply inline-flex min-h-target items-center gap-2 text-strong text-ink-brand hover:underline;
}
