export {default as BoardScreen} from './BoardScreen';
export {default as BoardsScreen} from './list/BoardsScreen';
export {openBoardSlice} from './open-board';
export {penSlice} from './pen';
