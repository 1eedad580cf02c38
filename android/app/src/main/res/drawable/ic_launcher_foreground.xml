<!-- Written by scripts/generateIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.88" android:scaleY="0.88">
        <path android:name="finial" android:fillColor="#FFFFFF" android:fillAlpha="1" android:pathData="M41 26.5a5.5 5.5 0 0 1 2 10.6V39h-4v-1.9a5.5 5.5 0 0 1 2-10.6z" />
        <path android:name="cap" android:fillColor="#FFFFFF" android:fillAlpha="1" android:pathData="M35 38.5h12a1.75 1.75 0 0 1 0 3.5H35a1.75 1.75 0 0 1 0-3.5z" />
        <path android:name="post" android:fillColor="#FFFFFF" android:fillAlpha="1" android:pathData="M36 43.2h10v24.3l2 2V78H34v-8.5l2-2z" />
        <path android:name="handrail" android:fillColor="#FFFFFF" android:fillAlpha="1" android:pathData="M47.3 48.6 74.5 30v4.6L47.3 53.2z" />
        <path android:name="balusters" android:fillColor="#FFFFFF" android:fillAlpha="0.7" android:pathData="M52.5 51l2-1.4v20.2h-2zM60.9 45.3l2-1.4v19.9h-2zM69.3 39.5l2-1.4v19.7h-2z" />
        <path android:name="steps" android:fillColor="#FFFFFF" android:fillAlpha="0.7" android:pathData="M49.3 78v-7h8.4v-6h8.4v-6h8.4v19z" />
    </group>
</vector>
