// How the editor's parts reach the open session. Each selects only what it shows.
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { getPalette } from '../../../../core/palettes/index.js';

export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);

export const useEditorState = (select) => useStore(useEditor().store, select);

/** For counts, which change with every step and can wait a moment. */
export const useLaggingEditorState = (select) => useStore(useEditor().laggingStore, select);

export const useEditorPalette = () =>
  useEditorState(({ pattern }) => getPalette(pattern.paletteId));
