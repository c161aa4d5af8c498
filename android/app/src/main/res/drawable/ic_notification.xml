<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="1024"
    android:viewportHeight="1024">
    <group android:pivotX="512" android:pivotY="512" android:scaleX="1.45" android:scaleY="1.45">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="M372 340v-24a100 100 0 0 1 100-100h80a100 100 0 0 1 100 100v24h20a150 150 0 0 1 150 150v262a28 28 0 0 1-28 28H352a150 150 0 0 1-150-150V490a150 150 0 0 1 150-150zM432 340h160v-24a40 40 0 0 0-40-40h-80a40 40 0 0 0-40 40zM320 530v60a30 30 0 0 0 60 0v-60a30 30 0 0 0-60 0zM428 456v208a30 30 0 0 0 60 0V456a30 30 0 0 0-60 0zM536 498v124a30 30 0 0 0 60 0V498a30 30 0 0 0-60 0zM644 540v40a30 30 0 0 0 60 0v-40a30 30 0 0 0-60 0z" />
    </group>
</vector>
