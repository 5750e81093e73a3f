import { use, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { keepDigitOrder } from "@/notes/digit-order";
import { RevealContext } from "@/notes/viewport";
import { marksIn } from "@/search/marks";
import { Button } from "@/ui/button";
import { countLines } from "@/ui/fit";
import { MarkedText } from "@/ui/marked-text";
import { useTypography } from "@/ui/text";
import { space } from "@/ui/theme";

export interface Reading {
  /** The width of a line of text. */
  width: number;
  /** The words to mark, or empty. */
  query: string;
  /** The list scrolls to this note's first mark. */
  isFirstHit: boolean;
}

interface NoteTextProps extends Reading {
  text: string;
}

// The gap between the two means that unfolding always shows more than its button takes up.
const FOLD_ABOVE_LINES = 8;
const FOLDED_LINES = 4;

export function NoteText({ text, width, query, isFirstHit }: NoteTextProps) {
  const { t } = useTranslation();
  const reveal = use(RevealContext);
  const block = useRef<View>(null);
  const lineEms = width / useTypography({}).fontSize;
  const shown = keepDigitOrder(text);
  const marks = query ? marksIn(shown, query) : [];
  const [isUnfolded, setUnfolded] = useState(marks.length > 0);
  // An estimate, so that a row has its final height in the frame it appears in.
  const lines = countLines(text, lineEms);
  const isLong = lines > FOLD_ABOVE_LINES;

  const [markShare] = useState(() => {
    if (!isFirstHit) return null;
    const before = shown.slice(0, Math.min(...marks.map((mark) => mark.start)));
    return (countLines(before, lineEms) - 0.5) / lines;
  });
  useEffect(() => {
    if (markShare !== null) reveal(block, markShare);
  }, [reveal, markShare]);

  function toggle(): void {
    setUnfolded(!isUnfolded);
    // Folding from the end of a long note would leave the reader far below it.
    if (isUnfolded) reveal(block);
  }

  return (
    <>
      <View ref={block} collapsable={false} style={styles.block}>
        <MarkedText
          // Android scrolls selectable text that is cut short, and draws no ellipsis.
          selectable={!isLong || isUnfolded}
          testID="note-text"
          text={shown}
          marks={marks}
          numberOfLines={isLong && !isUnfolded ? FOLDED_LINES : undefined}
        />
      </View>
      {isLong && (
        <Button
          testID="fold-note"
          variant="link"
          icon={isUnfolded ? "collapse" : "expand"}
          label={t(isUnfolded ? "notes.fold" : "notes.unfold")}
          aria-expanded={isUnfolded}
          onPress={toggle}
          style={styles.toggle}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: space.md },
  toggle: { alignSelf: "flex-start", marginStart: -space.md, maxWidth: "100%" },
});
